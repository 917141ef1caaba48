id: oceanographic-museum
type: museum
name:
  en: Oceanographic Museum
  zh: 摩纳哥海洋博物馆
  fr: Musée océanographique de Monaco
cityId: monaco
countryCode: MC
center:
  lat: 43.730683
  lng: 7.42552
defaultLanguage: en
popularity: 88
freeSpotCount: 3
visitDurationMin: 120
bestVisitTime: afternoon
visitorNote:
  en: Entry needs a museum ticket. Please photograph the animals without flash. Exhibit numbers are
    this guide’s own, and the map shows all floors on one simplified plan.
  zh: 入馆需购买博物馆门票。拍摄动物时请勿使用闪光灯。展品编号为本导览自编，地图将各楼层合并为一张示意图。
credit:
  en: Model-written sample narration
  zh: 由模型撰写的示例讲解
mapCredit: Positions © OpenStreetMap contributors

intro:
  title:
    en: A temple to the sea
    zh: 献给大海的殿堂

spots:
  - id: living-coral
    name:
      en: The living reef
      zh: 活珊瑚礁
    lat: 43.730607
    lng: 7.42529
    hallName:
      en: Aquarium
      zh: 水族馆
    exhibitNumber: '101'
  - id: moon-jellies
    name:
      en: Moon jellies
      zh: 海月水母
    lat: 43.730528
    lng: 7.425139
    hallName:
      en: Aquarium
      zh: 水族馆
    exhibitNumber: '102'
  - id: shark-lagoon
    name:
      en: The shark lagoon
      zh: 鲨鱼潟湖
    lat: 43.730408
    lng: 7.425059
    hallName:
      en: Aquarium
      zh: 水族馆
    exhibitNumber: '103'
  - id: common-octopus
    name:
      en: The octopus
      zh: 章鱼
    lat: 43.730453
    lng: 7.425229
    hallName:
      en: Aquarium
      zh: 水族馆
    exhibitNumber: '104'
  - id: seahorses
    name:
      en: Seahorses
      zh: 海马
    lat: 43.730527
    lng: 7.42537
    hallName:
      en: Aquarium
      zh: 水族馆
    exhibitNumber: '105'
  - id: fin-whale
    name:
      en: The fin whale
      zh: 长须鲸骨架
    lat: 43.730751
    lng: 7.425775
    hallName:
      en: Ocean science halls
      zh: 海洋科学展厅
    exhibitNumber: '201'
  - id: princes-ships
    name:
      en: The Prince’s ships
      zh: 亲王的考察船
    lat: 43.730887
    lng: 7.425823
    hallName:
      en: Ocean science halls
      zh: 海洋科学展厅
    exhibitNumber: '202'
  - id: shipboard-laboratory
    name:
      en: A Nobel Prize from a sting
      zh: 蜇出来的诺贝尔奖
    lat: 43.730883
    lng: 7.426027
    hallName:
      en: Ocean science halls
      zh: 海洋科学展厅
    exhibitNumber: '203'
  - id: sea-turtles
    name:
      en: Sea turtles
      zh: 海龟
    lat: 43.730982
    lng: 7.426173
    hallName:
      en: Terraces
      zh: 露台
    exhibitNumber: '301'
  - id: roof-terrace
    name:
      en: The roof terrace
      zh: 屋顶露台
    lat: 43.730611
    lng: 7.425593
    hallName:
      en: Terraces
      zh: 露台
    exhibitNumber: '302'

facilities:
  - id: museum-entrance
    kind: entrance
    name:
      en: Main entrance
      zh: 正门入口
    lat: 43.730762
    lng: 7.425373
  - id: museum-exit
    kind: exit
    name:
      en: Exit to Avenue Saint-Martin
      zh: 圣马丁大道出口
    lat: 43.730809
    lng: 7.425463
  - id: museum-tickets
    kind: ticket
    name:
      en: Ticket office
      zh: 售票处
    lat: 43.730899
    lng: 7.425595
  - id: museum-car-park-toilets
    kind: toilet
    name:
      en: Pêcheurs car park toilets
      zh: 渔人停车场卫生间
    lat: 43.731178
    lng: 7.426428
  - id: museum-lift
    kind: other
    name:
      en: Lift to all floors
      zh: 通往各层的电梯
    lat: 43.730764
    lng: 7.425719

routes:
  - id: museum-full-tour
    name:
      en: From the reef to the roof
      zh: 从珊瑚礁到屋顶
    audience: general
    durationMin: 90
    startFacilityId: museum-entrance
    endFacilityId: museum-exit
    spotIds:
      - living-coral
      - moon-jellies
      - shark-lagoon
      - common-octopus
      - seahorses
      - fin-whale
      - princes-ships
      - shipboard-laboratory
      - sea-turtles
      - roof-terrace
  - id: museum-animal-tour
    name:
      en: Fins, arms and flippers
      zh: 海洋动物之旅
    audience: family
    durationMin: 60
    startFacilityId: museum-entrance
    endFacilityId: museum-exit
    spotIds:
      - living-coral
      - moon-jellies
      - shark-lagoon
      - common-octopus
      - seahorses
      - fin-whale
      - sea-turtles
