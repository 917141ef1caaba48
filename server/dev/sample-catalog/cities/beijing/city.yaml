id: beijing
name:
  en: Beijing
  zh: 北京
countryCode: CN
center:
  lat: 39.9035
  lng: 116.3975
defaultLanguage: en
popularity: 95
credit:
  en: Model-written sample narration
  zh: 由模型撰写的示例讲解
guides:
  - id: beijing-central-axis
    title:
      en: A city on one line
      zh: 一条中轴线，一座北京城
    isPreview: true
  - id: beijing-hutong-life
    title:
      en: Life in the hutongs
      zh: 胡同里的日子
videos:
  - id: beijing-film
    title:
      en: Beijing, gate by gate
      zh: 一门一景看北京
