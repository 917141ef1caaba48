credit: Positions © OpenStreetMap contributors
places:
- id: castelroc
  kind: food
  name:
    en: Castelroc
    zh: Castelroc 餐厅
  lat: 43.73035
  lng: 7.42068
  cuisine: regional
  note:
    en: Monégasque dishes on a terrace beside the palace square.
    zh: 王宫广场旁的露台餐厅，供应摩纳哥菜。
- id: u-cavagnetu
  kind: food
  name:
    en: U Cavagnetu
    zh: U Cavagnetu 餐厅
  lat: 43.73098
  lng: 7.42207
  cuisine: regional
  note:
    en: Local cooking in a lane of the old town.
    zh: 老城小巷里的本地风味。
- id: la-montgolfiere
  kind: food
  name:
    en: La Montgolfière
    zh: 热气球餐厅
  lat: 43.73103
  lng: 7.42276
  cuisine: french
  note:
    en: A very small dining room on the Rock.
    zh: 摩纳哥岩上的小餐馆。
- id: quai-des-artistes
  kind: food
  name:
    en: Quai des Artistes
    zh: 艺术家码头餐厅
  lat: 43.73252
  lng: 7.42393
  cuisine: french
  note:
    en: A Paris-style brasserie on Port Hercule.
    zh: 赫丘利港边的巴黎风格餐馆。
- id: le-louis-xv
  kind: food
  name:
    en: Le Louis XV
    zh: 路易十五餐厅
  lat: 43.73911
  lng: 7.42733
  cuisine: french
  note:
    en: Alain Ducasse's formal dining room in the Hôtel de Paris.
    zh: 阿兰·杜卡斯在巴黎大饭店内的高级餐厅。
- id: rampoldi
  kind: food
  name:
    en: Rampoldi
    zh: Rampoldi 餐厅
  lat: 43.74039
  lng: 7.42785
  cuisine: italian
  note:
    en: A long-established address just below Casino Square.
    zh: 赌场广场旁的老字号。
- id: la-note-bleue
  kind: food
  name:
    en: La Note Bleue
    zh: 蓝色音符餐厅
  lat: 43.74646
  lng: 7.43342
  cuisine: mediterranean
  note:
    en: Tables on Larvotto beach.
    zh: 餐桌就在拉沃托海滩边。
- id: les-perles-de-monte-carlo
  kind: food
  name:
    en: Les Perles de Monte-Carlo
    zh: 蒙特卡洛珍珠生蚝吧
  lat: 43.72799
  lng: 7.42372
  cuisine: seafood
  note:
    en: Oysters at the end of the Fontvieille breakwater.
    zh: 在丰维耶防波堤尽头品尝生蚝。
- id: beefbar-monaco
  kind: food
  name:
    en: Beefbar
    zh: Beefbar 牛排馆
  lat: 43.72781
  lng: 7.42163
  cuisine: steak_house
  note:
    en: Grills on the harbour of Fontvieille, facing the Rock.
    zh: 丰维耶港边的烤肉餐厅，正对摩纳哥岩。
- id: le-pinocchio-eze
  kind: food
  name:
    en: Le Pinocchio
    zh: 匹诺曹餐厅
  lat: 43.72934
  lng: 7.3618
  cuisine: mediterranean
  note:
    en: At the foot of the climb to Èze village.
    zh: 位于通往埃兹村的坡道脚下。
- id: chateau-eza-restaurant
  kind: food
  name:
    en: Restaurant Château Eza
    zh: 埃萨城堡餐厅
  lat: 43.72772
  lng: 7.36105
  cuisine: french
  note:
    en: A terrace high above the sea, reached on foot through Èze.
    zh: 高踞海面之上的露台，需步行穿过埃兹村。
- id: la-grotte-roquebrune
  kind: food
  name:
    en: La Grotte
    zh: 岩洞餐厅
  lat: 43.76499
  lng: 7.45911
  cuisine: regional
  note:
    en: Set into the rock at the entrance to old Roquebrune.
    zh: 嵌在罗克布吕讷老村入口的岩壁中。
- id: le-piccadilly-cap-martin
  kind: food
  name:
    en: Le Piccadilly
    zh: 皮卡迪利餐厅
  lat: 43.76066
  lng: 7.48276
  cuisine: french
  note:
    en: Near the seafront on the Menton side of Cap Martin.
    zh: 靠近马丁角朝向芒通一侧的海滨。
- id: hotel-de-paris
  kind: hotel
  name:
    en: Hôtel de Paris Monte-Carlo
    zh: 蒙特卡洛巴黎大饭店
  lat: 43.73901
  lng: 7.42747
  stars: 5
  note:
    en: On Casino Square since 1864.
    zh: 自1864年起坐落于赌场广场。
- id: hotel-hermitage
  kind: hotel
  name:
    en: Hôtel Hermitage Monte-Carlo
    zh: 蒙特卡洛赫米蒂奇酒店
  lat: 43.73846
  lng: 7.42596
  stars: 5
  note:
    en: A Belle Époque hotel with a glass-domed winter garden.
    zh: 美好年代风格的酒店，设有玻璃穹顶冬季花园。
- id: hotel-metropole
  kind: hotel
  name:
    en: Hôtel Métropole Monte-Carlo
    zh: 蒙特卡洛大都会酒店
  lat: 43.74094
  lng: 7.42792
  stars: 5
  note:
    en: Beside the Casino gardens.
    zh: 紧邻赌场花园。
- id: fairmont-monte-carlo
  kind: hotel
  name:
    en: Fairmont Monte Carlo
    zh: 蒙特卡洛费尔蒙酒店
  lat: 43.73999
  lng: 7.42994
  stars: 4
  note:
    en: Stands between the Grand Prix hairpin and the sea.
    zh: 位于大奖赛发夹弯与大海之间。
- id: le-meridien-beach-plaza
  kind: hotel
  name:
    en: Le Méridien Beach Plaza
    zh: 海滩广场艾美酒店
  lat: 43.74824
  lng: 7.43589
  stars: 4
  note:
    en: Has its own beach at Larvotto.
    zh: 在拉沃托拥有私人海滩。
- id: monte-carlo-bay
  kind: hotel
  name:
    en: Monte-Carlo Bay Hotel & Resort
    zh: 蒙特卡洛海湾度假酒店
  lat: 43.74859
  lng: 7.43856
  stars: 4
  note:
    en: A resort with a lagoon pool at Monaco's eastern end.
    zh: 摩纳哥东端的度假酒店，设有潟湖泳池。
- id: novotel-monte-carlo
  kind: hotel
  name:
    en: Novotel Monte-Carlo
    zh: 蒙特卡洛诺富特酒店
  lat: 43.73904
  lng: 7.42193
  stars: 3
  note:
    en: A short walk from the railway station.
    zh: 步行片刻即到火车站。
- id: columbus-monte-carlo
  kind: hotel
  name:
    en: Columbus Hotel Monte-Carlo
    zh: 蒙特卡洛哥伦布酒店
  lat: 43.72739
  lng: 7.42007
  stars: 3
  note:
    en: Next to the Princess Grace Rose Garden.
    zh: 毗邻格蕾丝王妃玫瑰园。
- id: la-chevre-d-or
  kind: hotel
  name:
    en: La Chèvre d'Or
    zh: 金山羊酒店
  lat: 43.72752
  lng: 7.36229
  stars: 5
  note:
    en: Rooms in the old houses of Èze, with many steps between them.
    zh: 客房分布在埃兹的老宅中，台阶较多。
- id: hotel-miramar-cap-d-ail
  kind: hotel
  name:
    en: Hôtel Miramar
    zh: 米拉马尔酒店
  lat: 43.7229
  lng: 7.39564
  stars: 2
  note:
    en: A small hotel on the coast road at Cap-d'Ail.
    zh: 卡普代海滨公路旁的小旅馆。
- id: monte-carlo-beach
  kind: hotel
  name:
    en: Monte-Carlo Beach
    zh: 蒙特卡洛海滩酒店
  lat: 43.7516
  lng: 7.44405
  stars: 5
  note:
    en: On the shore, just over the French border.
    zh: 临海而建，就在法国边境一侧。
- id: hotel-victoria-cap-martin
  kind: hotel
  name:
    en: Hôtel Victoria
    zh: 维多利亚酒店
  lat: 43.75762
  lng: 7.48166
  stars: 4
  note:
    en: Faces the sea, near the footpath around Cap Martin.
    zh: 面朝大海，靠近环绕马丁角的步道。
