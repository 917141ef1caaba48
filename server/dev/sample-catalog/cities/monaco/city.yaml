id: monaco
name:
  en: Monaco
  zh: 摩纳哥
  fr: Monaco
countryCode: MC
center:
  lat: 43.736295
  lng: 7.424103
defaultLanguage: en
popularity: 92
credit:
  en: Model-written sample narration
  zh: 由模型撰写的示例讲解

guides:
  - id: monaco-at-a-glance
    title:
      en: A country you can walk across
      zh: 走路就能穿越的国家
    isPreview: true
  - id: monaco-grand-prix
    title:
      en: One lap of the Grand Prix
      zh: 跑一圈摩纳哥大奖赛
  - id: monaco-market-food
    title:
      en: What Monaco eats
      zh: 摩纳哥人吃什么
  - id: saint-devota
    title:
      en: The saint and the burning boat
      zh: 圣女与燃烧的小船

videos:
  - id: monaco-from-dawn-to-dark
    title:
      en: Monaco from dawn to dark
      zh: 摩纳哥的晨与夜
    isPreview: true
