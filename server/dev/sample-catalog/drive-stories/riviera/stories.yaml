regionCode: riviera
defaultLanguage: en
credit:
  en: Model-written sample narration
  zh: 由模型撰写的示例讲解
stories:
- id: eze-village
  category: story
  title:
    en: Èze, the eagle’s nest
    zh: 鹰巢之村埃兹
  lat: 43.7283
  lng: 7.3617
  radiusM: 600
  isPreview: true
- id: three-corniches
  category: geography
  title:
    en: Three roads on one cliff
    zh: 悬崖上的三条公路
  lat: 43.7314
  lng: 7.3785
  radiusM: 700
  isPreview: true
- id: trophy-of-augustus
  category: story
  title:
    en: An emperor’s trophy
    zh: 奥古斯都的胜利纪念碑
  lat: 43.729
  lng: 7.3975
  radiusM: 800
  isPreview: true
- id: barbajuan
  category: food
  title:
    en: Barbajuan at the market
    zh: 市场里的炸饺
  lat: 43.731
  lng: 7.415
  radiusM: 600
  isPreview: true
- id: grand-prix
  category: story
  title:
    en: The streets become a racetrack
    zh: 街道变赛道
  lat: 43.7398
  lng: 7.4253
  radiusM: 650
- id: land-from-the-sea
  category: geography
  title:
    en: A country built on the sea
    zh: 向大海要土地
  lat: 43.7505
  lng: 7.437
  radiusM: 700
- id: roquebrune
  category: story
  title:
    en: Roquebrune’s castle and olive tree
    zh: 罗克布吕讷的城堡与古橄榄树
  lat: 43.7595
  lng: 7.4515
  radiusM: 700
- id: le-corbusier-cabin
  category: story
  title:
    en: Le Corbusier’s tiny castle
    zh: 柯布西耶的小木屋
  lat: 43.7585
  lng: 7.468
  radiusM: 600
- id: menton-lemons
  category: food
  title:
    en: The lemons of Menton
    zh: 芒通的柠檬
  lat: 43.7545
  lng: 7.4855
  radiusM: 600
