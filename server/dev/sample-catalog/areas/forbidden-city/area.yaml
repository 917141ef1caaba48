id: forbidden-city
type: scenic
name:
  en: Forbidden City
  zh: 故宫
cityId: beijing
countryCode: CN
center:
  lat: 39.916616
  lng: 116.39078
defaultLanguage: en
popularity: 98
freeSpotCount: 3
visitDurationMin: 210
bestVisitTime: morning
visitorNote:
  en: Reserve ahead and bring the passport or ID that you booked with. Closed on most Mondays. Enter from the south, at the Meridian Gate. The Nine Dragon Wall needs a Treasure Gallery ticket.
  zh: 请提前预约，并携带预约时使用的证件。周一通常闭馆。须从南面的午门入院。参观九龙壁需另购珍宝馆门票。
credit:
  en: Model-written sample narration
  zh: 由模型撰写的示例讲解
mapCredit: Positions © OpenStreetMap contributors
intro:
  title:
    en: Welcome to the Forbidden City
    zh: 欢迎来到故宫
spots:
  - id: meridian-gate
    name:
      en: Meridian Gate
      zh: 午门
    lat: 39.912296
    lng: 116.390986
    triggerRadiusM: 45
  - id: gate-of-supreme-harmony
    name:
      en: Gate of Supreme Harmony
      zh: 太和门
    lat: 39.913862
    lng: 116.390911
    triggerRadiusM: 50
  - id: hall-of-supreme-harmony
    name:
      en: Hall of Supreme Harmony
      zh: 太和殿
    lat: 39.915626
    lng: 116.390827
    triggerRadiusM: 75
  - id: hall-of-preserving-harmony
    name:
      en: Hall of Preserving Harmony
      zh: 保和殿
    lat: 39.916958
    lng: 116.390763
    triggerRadiusM: 45
  - id: nine-dragon-wall
    name:
      en: Nine Dragon Wall
      zh: 九龙壁
    lat: 39.917118
    lng: 116.39419
    triggerRadiusM: 30
  - id: hall-of-mental-cultivation
    name:
      en: Hall of Mental Cultivation
      zh: 养心殿
    lat: 39.918308
    lng: 116.389421
    triggerRadiusM: 30
  - id: palace-of-heavenly-purity
    name:
      en: Palace of Heavenly Purity
      zh: 乾清宫
    lat: 39.918686
    lng: 116.390681
    triggerRadiusM: 40
  - id: imperial-garden
    name:
      en: Imperial Garden
      zh: 御花园
    lat: 39.920108
    lng: 116.390613
    triggerRadiusM: 40
  - id: gate-of-divine-prowess
    name:
      en: Gate of Divine Prowess
      zh: 神武门
    lat: 39.9209
    lng: 116.390575
    triggerRadiusM: 35
facilities:
  - id: meridian-gate-entrance
    kind: entrance
    name:
      en: Meridian Gate entrance
      zh: 午门入口
    lat: 39.911576
    lng: 116.39102
  - id: divine-prowess-exit
    kind: exit
    name:
      en: Gate of Divine Prowess exit
      zh: 神武门出口
    lat: 39.921161
    lng: 116.390563
  - id: east-prosperity-exit
    kind: exit
    name:
      en: East Prosperity Gate exit
      zh: 东华门出口
    lat: 39.91369
    lng: 116.395349
  - id: treasure-gallery-tickets
    kind: ticket
    name:
      en: Treasure Gallery ticket office
      zh: 珍宝馆售票处
    lat: 39.917142
    lng: 116.393439
  - id: clock-gallery-tickets
    kind: ticket
    name:
      en: Clock Gallery ticket office
      zh: 钟表馆售票处
    lat: 39.917708
    lng: 116.392415
  - id: meridian-gate-toilets
    kind: toilet
    name:
      en: Toilets by the Meridian Gate
      zh: 午门卫生间
    lat: 39.911562
    lng: 116.391806
  - id: jingyun-gate-toilets
    kind: toilet
    name:
      en: Toilets by Jingyun Gate
      zh: 景运门卫生间
    lat: 39.917247
    lng: 116.392074
  - id: longzong-gate-toilets
    kind: toilet
    name:
      en: Toilets by Longzong Gate
      zh: 隆宗门卫生间
    lat: 39.917174
    lng: 116.389464
  - id: imperial-garden-toilets
    kind: toilet
    name:
      en: Imperial Garden toilets
      zh: 御花园卫生间
    lat: 39.920176
    lng: 116.391407
routes:
  - id: forbidden-city-highlights
    name:
      en: Palace highlights
      zh: 中轴精华
    audience: general
    durationMin: 130
    spotIds:
      - meridian-gate
      - gate-of-supreme-harmony
      - hall-of-supreme-harmony
      - hall-of-preserving-harmony
      - hall-of-mental-cultivation
      - palace-of-heavenly-purity
      - imperial-garden
      - gate-of-divine-prowess
    startFacilityId: meridian-gate-entrance
    endFacilityId: divine-prowess-exit
  - id: forbidden-city-family
    name:
      en: Lions and dragons
      zh: 亲子寻龙
    audience: family
    durationMin: 90
    spotIds:
      - meridian-gate
      - gate-of-supreme-harmony
      - hall-of-supreme-harmony
      - hall-of-preserving-harmony
      - palace-of-heavenly-purity
      - imperial-garden
      - gate-of-divine-prowess
    startFacilityId: meridian-gate-entrance
    endFacilityId: divine-prowess-exit
  - id: forbidden-city-senior
    name:
      en: Gentle courtyard walk
      zh: 长者慢游
    audience: senior
    durationMin: 140
    spotIds:
      - meridian-gate
      - gate-of-supreme-harmony
      - hall-of-supreme-harmony
      - palace-of-heavenly-purity
      - imperial-garden
      - gate-of-divine-prowess
    startFacilityId: meridian-gate-entrance
    endFacilityId: divine-prowess-exit
  - id: forbidden-city-friends
    name:
      en: The grand tour
      zh: 结伴深度游
    audience: friends
    durationMin: 210
    spotIds:
      - meridian-gate
      - gate-of-supreme-harmony
      - hall-of-supreme-harmony
      - hall-of-preserving-harmony
      - nine-dragon-wall
      - hall-of-mental-cultivation
      - palace-of-heavenly-purity
      - imperial-garden
      - gate-of-divine-prowess
    startFacilityId: meridian-gate-entrance
    endFacilityId: divine-prowess-exit
