credit: Names and positions © OpenStreetMap contributors
places:
  - id: palace-museum-restaurant
    kind: food
    name:
      en: Palace Museum Restaurant
      zh: 故宫餐厅
    lat: 39.916922
    lng: 116.392237
    cuisine: chinese
  - id: bingjiao
    kind: food
    name:
      en: Bingjiao (the Ice House)
      zh: 冰窖
    lat: 39.916313
    lng: 116.389031
    cuisine: chinese
  - id: siji-minfu-donganmen
    kind: food
    name:
      en: Siji Minfu, Dong'anmen
      zh: 四季民福（王府井东安门店）
    lat: 39.914127
    lng: 116.401973
    cuisine: chinese
  - id: black-sesame-kitchen
    kind: food
    name:
      en: Black Sesame Kitchen
      zh: 黑芝麻厨房
    lat: 39.922793
    lng: 116.394631
    cuisine: chinese
  - id: dong-lai-shun-wangfujing
    kind: food
    name:
      en: Dong Lai Shun, Wangfujing
      zh: 东来顺（王府井）
    lat: 39.909791
    lng: 116.40534
    cuisine: hotpot
  - id: quanjude-qianmen
    kind: food
    name:
      en: Quanjude, Qianmen
      zh: 全聚德（前门）
    lat: 39.89529
    lng: 116.392117
    cuisine: chinese
  - id: du-yichu
    kind: food
    name:
      en: Du Yichu
      zh: 都一处
    lat: 39.89473
    lng: 116.392044
    cuisine: chinese
  - id: hongyuan-nanmen
    kind: food
    name:
      en: Hongyuan Nanmen Hotpot
      zh: 宏源南门涮肉
    lat: 39.872409
    lng: 116.407457
    cuisine: hotpot
  - id: yin-san-douzhi
    kind: food
    name:
      en: Yin San Douzhi
      zh: 尹三豆汁
    lat: 39.889062
    lng: 116.406539
    cuisine: chinese
  - id: dawanju-roast-duck
    kind: food
    name:
      en: Dawanju Roast Duck
      zh: 大碗居烤鸭店
    lat: 39.887031
    lng: 116.411315
    cuisine: chinese
  - id: tiantan-fuyan
    kind: food
    name:
      en: Tiantan Fuyan
      zh: 天坛福宴
    lat: 39.880304
    lng: 116.398646
    cuisine: chinese
  - id: beijing-hotel
    kind: hotel
    name:
      en: Beijing Hotel
      zh: 北京饭店
    lat: 39.907667
    lng: 116.404112
  - id: grand-hotel-beijing
    kind: hotel
    name:
      en: Grand Hotel Beijing
      zh: 北京贵宾楼饭店
    lat: 39.907577
    lng: 116.401048
  - id: red-wall-hotel
    kind: hotel
    name:
      en: Red Wall Hotel
      zh: 红墙酒店
    lat: 39.923298
    lng: 116.39713
    stars: 4
  - id: manxin-mansion-forbidden-city
    kind: hotel
    name:
      en: Manxin Mansion Forbidden City
      zh: 北京天安门故宫漫心府
    lat: 39.917148
    lng: 116.398386
  - id: hilton-wangfujing
    kind: hotel
    name:
      en: Hilton Beijing Wangfujing
      zh: 北京王府井希尔顿酒店
    lat: 39.913429
    lng: 116.407151
    stars: 5
  - id: waldorf-astoria-beijing
    kind: hotel
    name:
      en: Waldorf Astoria Beijing
      zh: 北京华尔道夫酒店
    lat: 39.914568
    lng: 116.407783
    stars: 5
  - id: vienna-hotel-tiantan
    kind: hotel
    name:
      en: Vienna Hotel, Tiantan Road
      zh: 维也纳酒店（天坛路）
    lat: 39.886886
    lng: 116.398281
  - id: qiuguo-hotel-tiantan
    kind: hotel
    name:
      en: Qiuguo Hotel, Tiantan
      zh: 秋果酒店（天坛）
    lat: 39.887902
    lng: 116.398003
  - id: seven-days-inn-tiantan
    kind: hotel
    name:
      en: 7 Days Inn, Tiantan East Gate
      zh: 7天酒店（天坛东门）
    lat: 39.881752
    lng: 116.415471
  - id: crystal-orange-chongwenmen
    kind: hotel
    name:
      en: Crystal Orange Hotel
      zh: 桔子水晶酒店
    lat: 39.892847
    lng: 116.413193
