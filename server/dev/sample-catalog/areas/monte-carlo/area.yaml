id: monte-carlo
type: city_guide
name:
  en: Monte Carlo
  zh: 蒙特卡洛
  fr: Monte-Carlo
cityId: monaco
countryCode: MC
center:
  lat: 43.739893
  lng: 7.428206
defaultLanguage: en
popularity: 84
freeSpotCount: 2
visitDurationMin: 75
bestVisitTime: evening
visitorNote:
  en: The square, terraces and gardens are free to enter. The Japanese Garden closes in the early
    evening. The gaming rooms are for adults only, with identification and smart clothes.
  zh: 广场、露台和花园免费开放，日本花园傍晚关闭。博彩厅仅限成年人进入，须携带身份证件并着装得体。
credit:
  en: Model-written sample narration
  zh: 由模型撰写的示例讲解
mapCredit: Positions © OpenStreetMap contributors

intro:
  title:
    en: Welcome to Monte Carlo
    zh: 欢迎来到蒙特卡洛

spots:
  - id: boulingrins-gardens
    name:
      en: The Casino gardens
      zh: 赌场花园
    lat: 43.739982
    lng: 7.426428
  - id: monte-carlo-casino
    name:
      en: Casino de Monte-Carlo
      zh: 蒙特卡洛大赌场
    lat: 43.739317
    lng: 7.427882
    triggerRadiusM: 20
  - id: hotel-de-paris
    name:
      en: Hôtel de Paris
      zh: 巴黎大饭店
    lat: 43.73902
    lng: 7.427522
    triggerRadiusM: 20
  - id: monte-carlo-opera
    name:
      en: The Opera House
      zh: 蒙特卡洛歌剧院
    lat: 43.738885
    lng: 7.428529
    triggerRadiusM: 25
  - id: hexa-grace
    name:
      en: Hexa Grace
      zh: 六边形的格蕾丝
    lat: 43.73831
    lng: 7.429548
  - id: fairmont-hairpin
    name:
      en: The hairpin
      zh: 费尔蒙发夹弯
    lat: 43.740207
    lng: 7.429797
    videoId: through-the-hairpin
  - id: japanese-garden
    name:
      en: The Japanese Garden
      zh: 日本花园
    lat: 43.742393
    lng: 7.430966

facilities:
  - id: boulingrins-entrance
    kind: entrance
    name:
      en: Top of the Casino gardens
      zh: 赌场花园上端入口
    lat: 43.74054
    lng: 7.425769
  - id: princesse-grace-exit
    kind: exit
    name:
      en: Avenue Princesse Grace
      zh: 格蕾丝王妃大道出口
    lat: 43.742824
    lng: 7.430568
  - id: louis-ii-lift-exit
    kind: exit
    name:
      en: Lift to the harbour
      zh: 通往港口的电梯
    lat: 43.738184
    lng: 7.427833
  - id: casino-tickets
    kind: ticket
    name:
      en: Casino and opera tickets
      zh: 赌场及歌剧院售票处
    lat: 43.739164
    lng: 7.428019
  - id: casino-terrace-toilets
    kind: toilet
    name:
      en: Casino terrace toilets
      zh: 赌场露台卫生间
    lat: 43.738184
    lng: 7.42787
  - id: portier-toilets
    kind: toilet
    name:
      en: Portier toilets
      zh: 波蒂耶卫生间
    lat: 43.741799
    lng: 7.430816
  - id: tourist-office
    kind: other
    name:
      en: Tourist office
      zh: 游客中心
    lat: 43.740738
    lng: 7.42603

routes:
  - id: monte-carlo-highlights
    name:
      en: From the Casino to the sea
      zh: 从赌场走向大海
    audience: general
    durationMin: 50
    startFacilityId: boulingrins-entrance
    endFacilityId: princesse-grace-exit
    spotIds:
      - boulingrins-gardens
      - monte-carlo-casino
      - hotel-de-paris
      - monte-carlo-opera
      - hexa-grace
      - fairmont-hairpin
      - japanese-garden
  - id: belle-epoque-stroll
    name:
      en: A Belle Époque stroll
      zh: 漫步美好年代
    audience: senior
    durationMin: 30
    startFacilityId: boulingrins-entrance
    endFacilityId: louis-ii-lift-exit
    spotIds:
      - boulingrins-gardens
      - monte-carlo-casino
      - hotel-de-paris
      - monte-carlo-opera
  - id: racing-cars-and-carp
    name:
      en: Racing cars and carp
      zh: 赛车与锦鲤
    audience: family
    durationMin: 40
    startFacilityId: boulingrins-entrance
    endFacilityId: princesse-grace-exit
    spotIds:
      - boulingrins-gardens
      - monte-carlo-casino
      - fairmont-hairpin
      - japanese-garden

videos:
  - id: through-the-hairpin
    title:
      en: Through the hairpin
      zh: 驶过发夹弯
