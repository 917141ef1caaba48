id: le-rocher
type: scenic
name:
  en: Le Rocher
  zh: 摩纳哥岩
  fr: Le Rocher de Monaco
cityId: monaco
countryCode: MC
center:
  lat: 43.730899
  lng: 7.422984
defaultLanguage: en
popularity: 96
freeSpotCount: 3
visitDurationMin: 90
bestVisitTime: morning
visitorNote:
  en: The lanes and gardens are free to enter. The palace opens to visitors in season, with a ticket.
    The guard changes just before noon. Cover your shoulders in the cathedral.
  zh: 街巷和花园免费开放。亲王宫按季节开放，需购票。卫兵在临近正午时换岗。进入大教堂请勿露肩。
credit:
  en: Model-written sample narration
  zh: 由模型撰写的示例讲解
mapCredit: Positions © OpenStreetMap contributors

intro:
  title:
    en: Welcome to the Rock
    zh: 欢迎来到摩纳哥岩

spots:
  - id: rampe-majeure
    name:
      en: The Rampe Majeure gates
      zh: 大坡道城门
    lat: 43.731718
    lng: 7.421256
  - id: princes-palace
    name:
      en: The Prince’s Palace
      zh: 摩纳哥亲王宫
    lat: 43.731169
    lng: 7.420622
  - id: cannon-terrace
    name:
      en: The cannon terrace
      zh: 古炮平台
    lat: 43.730567
    lng: 7.420224
  - id: fontvieille-lookout
    name:
      en: Fontvieille lookout
      zh: 丰维耶观景台
    lat: 43.730081
    lng: 7.420559
    triggerRadiusM: 25
  - id: palace-of-justice
    name:
      en: The Palace of Justice
      zh: 司法宫
    lat: 43.73027
    lng: 7.422138
    triggerRadiusM: 20
  - id: monaco-cathedral
    name:
      en: Monaco Cathedral
      zh: 摩纳哥大教堂
    lat: 43.730054
    lng: 7.422673
    triggerRadiusM: 26
  - id: saint-martin-gardens
    name:
      en: Saint-Martin Gardens
      zh: 圣马丁花园
    lat: 43.729766
    lng: 7.423407
  - id: albert-i-statue
    name:
      en: The Navigator Prince
      zh: 航海亲王雕像
    lat: 43.729667
    lng: 7.42414
    triggerRadiusM: 25
  - id: museum-facade
    name:
      en: The Oceanographic Museum
      zh: 海洋博物馆
    lat: 43.730809
    lng: 7.425408
  - id: fort-antoine
    name:
      en: Fort Antoine
      zh: 安托万堡
    lat: 43.733076
    lng: 7.427944
  - id: visitation-chapel
    name:
      en: Chapel of the Visitation
      zh: 圣母往见小堂
    lat: 43.731457
    lng: 7.425421
    triggerRadiusM: 25
  - id: mercy-chapel
    name:
      en: Chapel of Mercy
      zh: 慈悲小堂
    lat: 43.731205
    lng: 7.423407
    triggerRadiusM: 25
  - id: rue-basse
    name:
      en: Rue Basse
      zh: 巴斯街
    lat: 43.731295
    lng: 7.422238
    triggerRadiusM: 20

facilities:
  - id: rampe-majeure-entrance
    kind: entrance
    name:
      en: Foot of the Rampe Majeure
      zh: 大坡道入口
    lat: 43.732158
    lng: 7.419652
  - id: pecheurs-lift-entrance
    kind: entrance
    name:
      en: Lifts from the Pêcheurs car park
      zh: 渔人停车场电梯入口
    lat: 43.73116
    lng: 7.42593
  - id: monaco-ville-bus-exit
    kind: exit
    name:
      en: Monaco-Ville bus stop
      zh: 摩纳哥城公交站出口
    lat: 43.731664
    lng: 7.425669
  - id: fort-antoine-exit
    kind: exit
    name:
      en: Steps to Port Hercule
      zh: 通往赫丘利港的台阶
    lat: 43.733058
    lng: 7.42741
  - id: palace-tickets
    kind: ticket
    name:
      en: State Apartments ticket office
      zh: 亲王宫售票处
    lat: 43.730567
    lng: 7.420883
  - id: museum-square-tickets
    kind: ticket
    name:
      en: Oceanographic Museum ticket office
      zh: 海洋博物馆售票处
    lat: 43.730899
    lng: 7.425595
  - id: ramparts-toilets
    kind: toilet
    name:
      en: Ramparts toilets
      zh: 城墙卫生间
    lat: 43.731601
    lng: 7.421567
  - id: sainte-barbe-toilets
    kind: toilet
    name:
      en: Sainte-Barbe toilets
      zh: 圣巴尔布卫生间
    lat: 43.730423
    lng: 7.42092
  - id: saint-martin-toilets
    kind: toilet
    name:
      en: Saint-Martin Gardens toilets
      zh: 圣马丁花园卫生间
    lat: 43.729973
    lng: 7.423518
  - id: pecheurs-toilets
    kind: toilet
    name:
      en: Pêcheurs car park toilets
      zh: 渔人停车场卫生间
    lat: 43.731178
    lng: 7.426428
  - id: palace-square-water
    kind: other
    name:
      en: Drinking fountain
      zh: 饮水处
    lat: 43.731277
    lng: 7.421131
  - id: tourist-train-stop
    kind: other
    name:
      en: Tourist train stop
      zh: 观光小火车站
    lat: 43.730998
    lng: 7.425209

routes:
  - id: rock-highlights
    name:
      en: The highlights
      zh: 经典路线
    audience: general
    durationMin: 50
    startFacilityId: rampe-majeure-entrance
    endFacilityId: pecheurs-lift-entrance
    spotIds:
      - rampe-majeure
      - princes-palace
      - cannon-terrace
      - fontvieille-lookout
      - palace-of-justice
      - monaco-cathedral
      - saint-martin-gardens
      - albert-i-statue
      - museum-facade
  - id: cannons-and-sharks
    name:
      en: Cannons and sharks
      zh: 大炮与鲨鱼
    audience: family
    durationMin: 45
    startFacilityId: monaco-ville-bus-exit
    endFacilityId: museum-square-tickets
    spotIds:
      - visitation-chapel
      - mercy-chapel
      - rue-basse
      - princes-palace
      - cannon-terrace
      - palace-of-justice
      - monaco-cathedral
      - saint-martin-gardens
      - albert-i-statue
      - museum-facade
  - id: rock-level-way
    name:
      en: The level way
      zh: 平缓路线
    audience: senior
    durationMin: 55
    startFacilityId: pecheurs-lift-entrance
    endFacilityId: monaco-ville-bus-exit
    spotIds:
      - museum-facade
      - albert-i-statue
      - saint-martin-gardens
      - monaco-cathedral
      - palace-of-justice
      - princes-palace
      - rue-basse
      - mercy-chapel
      - visitation-chapel
  - id: lanes-and-lookouts
    name:
      en: Lanes and lookouts
      zh: 老巷与观景台
    audience: friends
    durationMin: 60
    startFacilityId: rampe-majeure-entrance
    endFacilityId: fort-antoine-exit
    spotIds:
      - rampe-majeure
      - princes-palace
      - cannon-terrace
      - fontvieille-lookout
      - rue-basse
      - mercy-chapel
      - visitation-chapel
      - fort-antoine
