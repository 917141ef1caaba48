id: central-park
type: scenic
name:
  en: Central Park
  zh: 中央公园
cityId: new-york
countryCode: US
center:
  lat: 40.779579
  lng: -73.967655
defaultLanguage: en
popularity: 92
freeSpotCount: 12
visitDurationMin: 180
bestVisitTime: morning
visitorNote:
  en: Free to enter, and closed for a few hours overnight. The zoo and the carousel sell their own tickets. The Conservatory Garden closes around dusk.
  zh: 免费入园，深夜闭园数小时。动物园和旋转木马需另行购票。温室花园黄昏前后关闭。
credit:
  en: Model-written sample narration
  zh: 由模型撰写的示例讲解
mapCredit: Positions © OpenStreetMap contributors
intro:
  title:
    en: Welcome to Central Park
    zh: 欢迎来到中央公园
spots:
- id: gapstow-bridge
  name:
    en: Gapstow Bridge
    zh: 盖普斯托桥
  lat: 40.766929
  lng: -73.973838
  triggerRadiusM: 35
- id: sheep-meadow
  name:
    en: Sheep Meadow
    zh: 绵羊草坪
  lat: 40.771088
  lng: -73.973159
  triggerRadiusM: 45
- id: the-mall
  name:
    en: The Mall and Literary Walk
    zh: 林荫大道与文学步道
  lat: 40.771388
  lng: -73.971912
  triggerRadiusM: 40
- id: strawberry-fields
  name:
    en: Strawberry Fields
    zh: 草莓园
  lat: 40.775739
  lng: -73.975221
  triggerRadiusM: 35
- id: bow-bridge
  name:
    en: Bow Bridge
    zh: 弓桥
  lat: 40.775753
  lng: -73.971774
  triggerRadiusM: 35
- id: bethesda-terrace
  name:
    en: Bethesda Terrace and Fountain
    zh: 毕士达露台与喷泉
  lat: 40.774313
  lng: -73.970843
  triggerRadiusM: 45
- id: alice-in-wonderland
  name:
    en: Alice in Wonderland
    zh: 爱丽丝梦游仙境雕像
  lat: 40.775038
  lng: -73.966541
  triggerRadiusM: 35
- id: belvedere-castle
  name:
    en: Belvedere Castle
    zh: 眺望台城堡
  lat: 40.779315
  lng: -73.968889
  triggerRadiusM: 40
- id: obelisk
  name:
    en: The Obelisk
    zh: 方尖碑
  lat: 40.779634
  lng: -73.965409
  triggerRadiusM: 35
- id: reservoir
  name:
    en: The Reservoir
    zh: 水库
  lat: 40.78206
  lng: -73.962538
  triggerRadiusM: 45
- id: conservatory-garden
  name:
    en: Conservatory Garden
    zh: 温室花园
  lat: 40.793743
  lng: -73.952456
  triggerRadiusM: 45
- id: harlem-meer
  name:
    en: Harlem Meer
    zh: 哈莱姆湖
  lat: 40.797086
  lng: -73.951084
  triggerRadiusM: 45
facilities:
- id: grand-army-plaza
  kind: entrance
  name:
    en: Grand Army Plaza entrance
    zh: 大军团广场入口
  lat: 40.764531
  lng: -73.973171
- id: columbus-circle
  kind: entrance
  name:
    en: Columbus Circle entrance
    zh: 哥伦布圆环入口
  lat: 40.768182
  lng: -73.98148
- id: west-72nd-street
  kind: entrance
  name:
    en: West 72nd Street entrance
    zh: 西72街入口
  lat: 40.776169
  lng: -73.975829
- id: vanderbilt-gate
  kind: entrance
  name:
    en: Vanderbilt Gate
    zh: 范德比尔特门
  lat: 40.79349
  lng: -73.951855
- id: east-72nd-street
  kind: exit
  name:
    en: East 72nd Street exit
    zh: 东72街出口
  lat: 40.772465
  lng: -73.967125
- id: east-79th-street
  kind: exit
  name:
    en: East 79th Street exit
    zh: 东79街出口
  lat: 40.77684
  lng: -73.963947
- id: east-85th-street
  kind: exit
  name:
    en: East 85th Street exit
    zh: 东85街出口
  lat: 40.781137
  lng: -73.960827
- id: east-110th-street
  kind: exit
  name:
    en: 110th Street and Fifth Avenue exit
    zh: 110街与第五大道出口
  lat: 40.796828
  lng: -73.949539
- id: zoo-tickets
  kind: ticket
  name:
    en: Central Park Zoo tickets
    zh: 中央公园动物园售票处
  lat: 40.767176
  lng: -73.971926
- id: carousel-tickets
  kind: ticket
  name:
    en: Carousel tickets
    zh: 旋转木马售票处
  lat: 40.769798
  lng: -73.975232
- id: dairy
  kind: other
  name:
    en: Dairy Visitor Center
    zh: 奶品屋游客中心
  lat: 40.769106
  lng: -73.973705
- id: boathouse
  kind: other
  name:
    en: Rowboat rental
    zh: 划艇租赁处
  lat: 40.774932
  lng: -73.968838
- id: heckscher-toilets
  kind: toilet
  name:
    en: Heckscher Playground restrooms
    zh: 赫克舍游乐场卫生间
  lat: 40.768365
  lng: -73.977112
- id: sheep-meadow-toilets
  kind: toilet
  name:
    en: Sheep Meadow restrooms
    zh: 绵羊草坪卫生间
  lat: 40.773033
  lng: -73.974534
- id: bethesda-toilets
  kind: toilet
  name:
    en: Bethesda Terrace restrooms
    zh: 毕士达露台卫生间
  lat: 40.773519
  lng: -73.971231
- id: boathouse-toilets
  kind: toilet
  name:
    en: Boathouse restrooms
    zh: 船屋卫生间
  lat: 40.775104
  lng: -73.968659
- id: conservatory-water-toilets
  kind: toilet
  name:
    en: Conservatory Water restrooms
    zh: 模型船池卫生间
  lat: 40.773884
  lng: -73.966608
- id: delacorte-toilets
  kind: toilet
  name:
    en: Delacorte Theater restrooms
    zh: 戴拉寇特剧院卫生间
  lat: 40.780411
  lng: -73.969148
- id: tennis-center-toilets
  kind: toilet
  name:
    en: Tennis Center restrooms
    zh: 网球中心卫生间
  lat: 40.789385
  lng: -73.962049
- id: north-meadow-toilets
  kind: toilet
  name:
    en: North Meadow restrooms
    zh: 北草坪卫生间
  lat: 40.791208
  lng: -73.959899
- id: conservatory-garden-toilets
  kind: toilet
  name:
    en: Conservatory Garden restrooms
    zh: 温室花园卫生间
  lat: 40.793714
  lng: -73.9531
- id: harlem-meer-toilets
  kind: toilet
  name:
    en: Harlem Meer restrooms
    zh: 哈莱姆湖卫生间
  lat: 40.797157
  lng: -73.951451
routes:
- id: highlights
  name:
    en: Park highlights
    zh: 公园精华
  audience: general
  durationMin: 120
  spotIds:
  - gapstow-bridge
  - the-mall
  - bethesda-terrace
  - bow-bridge
  - belvedere-castle
  - obelisk
  - reservoir
  startFacilityId: grand-army-plaza
  endFacilityId: east-85th-street
- id: family
  name:
    en: Boats and storybooks
    zh: 小船与童话
  audience: family
  durationMin: 75
  spotIds:
  - gapstow-bridge
  - the-mall
  - bethesda-terrace
  - alice-in-wonderland
  startFacilityId: grand-army-plaza
  endFacilityId: east-72nd-street
- id: senior
  name:
    en: An easy stroll
    zh: 轻松漫步
  audience: senior
  durationMin: 90
  spotIds:
  - gapstow-bridge
  - sheep-meadow
  - the-mall
  - bethesda-terrace
  - bow-bridge
  - strawberry-fields
  startFacilityId: grand-army-plaza
  endFacilityId: west-72nd-street
- id: friends
  name:
    en: The whole park, south to north
    zh: 从南到北走遍公园
  audience: friends
  durationMin: 210
  spotIds:
  - gapstow-bridge
  - sheep-meadow
  - the-mall
  - strawberry-fields
  - bow-bridge
  - bethesda-terrace
  - alice-in-wonderland
  - belvedere-castle
  - obelisk
  - reservoir
  - conservatory-garden
  - harlem-meer
  startFacilityId: grand-army-plaza
  endFacilityId: east-110th-street
