id: new-york
name:
  en: New York
  zh: 纽约
countryCode: US
center:
  lat: 40.7644
  lng: -73.973
defaultLanguage: en
popularity: 90
credit:
  en: Model-written sample narration
  zh: 由模型撰写的示例讲解
guides:
- id: street-grid
  title:
    en: How to read Manhattan
    zh: 读懂曼哈顿的街道
  isPreview: true
- id: skyscraper-race
  title:
    en: The race for the sky
    zh: 摩天大楼之争
- id: brooklyn-bridge
  title:
    en: The family that built the Brooklyn Bridge
    zh: 建造布鲁克林大桥的一家人
videos:
- id: new-york-film
  title:
    en: New York, from the harbour to the park
    zh: 纽约：从海港到公园
  isPreview: true
