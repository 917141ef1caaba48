export const ImpactFeedbackStyle = { Medium: "medium" };

export const impactAsync = jest.fn(() => Promise.resolve());
