id: temple-of-heaven
type: scenic
name:
  en: Temple of Heaven
  zh: 天坛
cityId: beijing
countryCode: CN
center:
  lat: 39.879843
  lng: 116.406765
defaultLanguage: en
popularity: 90
freeSpotCount: 3
visitDurationMin: 150
bestVisitTime: morning
visitorNote:
  en: The altar, the Echo Wall and the Hall of Prayer need more than the park ticket, and close on most Mondays. Come early to see the morning exercises.
  zh: 圜丘、回音壁和祈年殿需购联票或景点票，周一通常关闭。早些来，可以看到晨练的人们。
credit:
  en: Model-written sample narration
  zh: 由模型撰写的示例讲解
mapCredit: Positions © OpenStreetMap contributors
intro:
  title:
    en: Welcome to the Temple of Heaven
    zh: 欢迎来到天坛
spots:
  - id: circular-mound-altar
    name:
      en: Circular Mound Altar
      zh: 圜丘
    lat: 39.875586
    lng: 116.406978
    triggerRadiusM: 65
  - id: imperial-vault-of-heaven
    name:
      en: Imperial Vault and Echo Wall
      zh: 皇穹宇与回音壁
    lat: 39.877072
    lng: 116.406926
    triggerRadiusM: 55
  - id: danbi-bridge
    name:
      en: Danbi Bridge
      zh: 丹陛桥
    lat: 39.879348
    lng: 116.406793
    triggerRadiusM: 50
  - id: hall-of-prayer
    name:
      en: Hall of Prayer for Good Harvests
      zh: 祈年殿
    lat: 39.882237
    lng: 116.406625
    triggerRadiusM: 80
  - id: long-corridor
    name:
      en: Long Corridor
      zh: 长廊
    lat: 39.882314
    lng: 116.408858
    triggerRadiusM: 40
  - id: seven-star-stones
    name:
      en: Seven Star Stones
      zh: 七星石
    lat: 39.881564
    lng: 116.410121
    triggerRadiusM: 40
  - id: double-ring-pavilion
    name:
      en: Double Ring Longevity Pavilion
      zh: 双环万寿亭
    lat: 39.882219
    lng: 116.400627
    triggerRadiusM: 40
  - id: palace-of-abstinence
    name:
      en: Palace of Abstinence
      zh: 斋宫
    lat: 39.87835
    lng: 116.400583
    triggerRadiusM: 60
facilities:
  - id: tiantan-south-gate
    kind: entrance
    name:
      en: South Gate
      zh: 南门
    lat: 39.87314
    lng: 116.407156
  - id: tiantan-north-gate
    kind: entrance
    name:
      en: North Gate
      zh: 北门
    lat: 39.886438
    lng: 116.40638
  - id: tiantan-east-gate
    kind: exit
    name:
      en: East Gate
      zh: 东门
    lat: 39.882439
    lng: 116.414054
  - id: tiantan-west-gate
    kind: exit
    name:
      en: West Gate
      zh: 西门
    lat: 39.879603
    lng: 116.39328
  - id: south-gate-tickets
    kind: ticket
    name:
      en: South Gate ticket office
      zh: 南门售票处
    lat: 39.873101
    lng: 116.406818
  - id: east-gate-tickets
    kind: ticket
    name:
      en: East Gate ticket office
      zh: 东门售票处
    lat: 39.882649
    lng: 116.413866
  - id: hall-of-prayer-tickets
    kind: ticket
    name:
      en: Hall of Prayer ticket office
      zh: 祈年殿售票处
    lat: 39.88203
    lng: 116.405348
  - id: echo-wall-toilets
    kind: toilet
    name:
      en: Toilets west of the Echo Wall
      zh: 回音壁西侧卫生间
    lat: 39.876823
    lng: 116.405195
  - id: seven-star-toilets
    kind: toilet
    name:
      en: Toilets by the Seven Star Stones
      zh: 七星石卫生间
    lat: 39.881267
    lng: 116.408837
  - id: east-gate-toilets
    kind: toilet
    name:
      en: Toilets near the East Gate
      zh: 东门卫生间
    lat: 39.881883
    lng: 116.41152
  - id: flower-garden-toilets
    kind: toilet
    name:
      en: Flower garden toilets
      zh: 百花园卫生间
    lat: 39.8806
    lng: 116.400487
routes:
  - id: temple-of-heaven-highlights
    name:
      en: Temple highlights
      zh: 祭天精华
    audience: general
    durationMin: 100
    spotIds:
      - circular-mound-altar
      - imperial-vault-of-heaven
      - danbi-bridge
      - hall-of-prayer
      - long-corridor
      - seven-star-stones
    startFacilityId: tiantan-south-gate
    endFacilityId: tiantan-east-gate
  - id: temple-of-heaven-family
    name:
      en: Echoes and blue roofs
      zh: 亲子听回音
    audience: family
    durationMin: 80
    spotIds:
      - circular-mound-altar
      - imperial-vault-of-heaven
      - danbi-bridge
      - hall-of-prayer
      - long-corridor
    startFacilityId: tiantan-south-gate
    endFacilityId: tiantan-east-gate
  - id: temple-of-heaven-senior
    name:
      en: Gentle cypress walk
      zh: 长者慢游
    audience: senior
    durationMin: 115
    spotIds:
      - circular-mound-altar
      - imperial-vault-of-heaven
      - danbi-bridge
      - hall-of-prayer
      - long-corridor
    startFacilityId: tiantan-south-gate
    endFacilityId: tiantan-east-gate
  - id: temple-of-heaven-friends
    name:
      en: Altars and quiet gardens
      zh: 结伴深度游
    audience: friends
    durationMin: 180
    spotIds:
      - circular-mound-altar
      - imperial-vault-of-heaven
      - danbi-bridge
      - hall-of-prayer
      - long-corridor
      - seven-star-stones
      - double-ring-pavilion
      - palace-of-abstinence
    startFacilityId: tiantan-south-gate
    endFacilityId: tiantan-west-gate
