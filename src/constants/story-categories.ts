export const STORY_CATEGORIES = ["story", "food", "geography"] as const;

export type StoryCategory = (typeof STORY_CATEGORIES)[number];

export const STORY_CATEGORY_ICONS = {
  story: "book-open-page-variant",
  food: "silverware-fork-knife",
  geography: "image-filter-hdr",
} as const;
