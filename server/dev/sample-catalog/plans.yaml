plans:
  - id: area-unlock
    kind: area
    name:
      en: This place only
      zh: 单个景点
    description:
      en: One payment, yours to keep
      zh: 一次购买，永久收听
    price: 3.99
    currency: USD
  - id: pass-7-day
    kind: member
    name:
      en: 7-day pass
      zh: 7 天通行证
    description:
      en: Every place, city guide and road story
      zh: 畅听所有景点、城市导览和沿途故事
    durationDays: 7
    price: 7.99
    currency: USD
  - id: pass-1-year
    kind: member
    name:
      en: 1-year pass
      zh: 全年通行证
    description:
      en: Every place, city guide and road story
      zh: 畅听所有景点、城市导览和沿途故事
    durationDays: 365
    price: 29.99
    currency: USD
