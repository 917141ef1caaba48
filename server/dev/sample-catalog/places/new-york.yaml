credit: Positions © OpenStreetMap contributors
places:
- id: tavern-on-the-green
  kind: food
  name:
    en: Tavern on the Green
    zh: 绿苑酒廊
  lat: 40.77219
  lng: -73.97757
  cuisine: american
  note:
    en: Inside the park, in the old sheepfold.
    zh: 位于公园内，由昔日的羊舍改建。
- id: central-park-boathouse
  kind: food
  name:
    en: Central Park Boathouse
    zh: 中央公园船屋餐厅
  lat: 40.77533
  lng: -73.96877
  cuisine: american
  note:
    en: Tables at the edge of the Lake.
    zh: 餐桌就在湖畔。
- id: cafe-sabarsky
  kind: food
  name:
    en: Café Sabarsky
    zh: 萨巴斯基咖啡馆
  lat: 40.78126
  lng: -73.96037
  cuisine: austrian
  note:
    en: A Viennese coffee house in the Neue Galerie.
    zh: 新艺廊内的维也纳式咖啡馆。
- id: barney-greengrass
  kind: food
  name:
    en: Barney Greengrass
    zh: 巴尼·格林格拉斯熟食店
  lat: 40.78797
  lng: -73.97455
  cuisine: deli
  note:
    en: Smoked fish and bagels on the Upper West Side.
    zh: 上西区的熏鱼与贝果老店。
- id: russian-tea-room
  kind: food
  name:
    en: The Russian Tea Room
    zh: 俄罗斯茶室
  lat: 40.76503
  lng: -73.9793
  cuisine: russian
  note:
    en: Red banquettes next door to Carnegie Hall.
    zh: 紧邻卡内基音乐厅，以红色卡座闻名。
- id: marea
  kind: food
  name:
    en: Marea
    zh: Marea 餐厅
  lat: 40.7675
  lng: -73.98111
  cuisine: italian
  note:
    en: Seafood and pasta near Columbus Circle.
    zh: 哥伦布圆环附近的海鲜与意面餐厅。
- id: jean-georges
  kind: food
  name:
    en: Jean-Georges
    zh: 让-乔治餐厅
  lat: 40.76897
  lng: -73.98167
  cuisine: french
  note:
    en: Tasting menus at the park's southwest corner.
    zh: 位于公园西南角，供应品鉴套餐。
- id: sarabeths-central-park-south
  kind: food
  name:
    en: Sarabeth's
    zh: Sarabeth's 餐厅
  lat: 40.76522
  lng: -73.97556
  cuisine: american
  note:
    en: Breakfast across the street from the Pond.
    zh: 与公园池塘隔街相望的早餐去处。
- id: the-plaza
  kind: hotel
  name:
    en: The Plaza
    zh: 广场饭店
  lat: 40.76446
  lng: -73.97449
  note:
    en: At the park's southeast corner since 1907.
    zh: 自1907年起坐落于公园东南角。
- id: the-pierre
  kind: hotel
  name:
    en: The Pierre
    zh: 皮埃尔酒店
  lat: 40.76508
  lng: -73.97166
  note:
    en: A copper-roofed tower on Fifth Avenue.
    zh: 第五大道上的铜顶高楼。
- id: the-carlyle
  kind: hotel
  name:
    en: The Carlyle
    zh: 卡莱尔酒店
  lat: 40.77439
  lng: -73.96299
  note:
    en: Home of Bemelmans Bar and its murals of the park.
    zh: 店内的贝梅尔曼斯酒吧绘有中央公园壁画。
- id: essex-house
  kind: hotel
  name:
    en: JW Marriott Essex House
    zh: 埃塞克斯之家JW万豪酒店
  lat: 40.76617
  lng: -73.97851
  note:
    en: An Art Deco hotel on Central Park South.
    zh: 中央公园南路上的装饰艺术风格酒店。
- id: mandarin-oriental-new-york
  kind: hotel
  name:
    en: Mandarin Oriental, New York
    zh: 纽约文华东方酒店
  lat: 40.76901
  lng: -73.98291
  note:
    en: High above Columbus Circle.
    zh: 高踞哥伦布圆环之上。
- id: the-empire-hotel
  kind: hotel
  name:
    en: The Empire Hotel
    zh: 帝国酒店
  lat: 40.77134
  lng: -73.98272
  note:
    en: Across the street from Lincoln Center.
    zh: 与林肯中心隔街相望。
- id: hotel-beacon
  kind: hotel
  name:
    en: Hotel Beacon
    zh: 灯塔酒店
  lat: 40.78074
  lng: -73.98109
  note:
    en: Rooms with kitchenettes on Broadway.
    zh: 位于百老汇大道，客房带小厨房。
- id: the-lucerne
  kind: hotel
  name:
    en: The Lucerne
    zh: 卢塞恩酒店
  lat: 40.78351
  lng: -73.97846
  note:
    en: One block from the American Museum of Natural History.
    zh: 距美国自然历史博物馆一个街区。
