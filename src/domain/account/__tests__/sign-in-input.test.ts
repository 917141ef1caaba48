import { createEmailSchema, extractSignInCode } from "../sign-in-input";

it.each(["123456", " 123 456\n", "123-456", "１２３４５６", "Your code is 123456. It expires in 10 minutes."])(
  "extracts the code from %j",
  (text) => {
    expect(extractSignInCode(text, "")).toBe("123456");
  },
);

it.each([
  ["98", "98123456", "123456"],
  ["999999", "999999123 456", "123456"],
  ["12", "123456", "123456"],
  ["123456", "1234567", "123456"],
])("after %j, reads the text %j as %j", (previousCode, text, expectedCode) => {
  expect(extractSignInCode(text, previousCode)).toBe(expectedCode);
});

it.each([
  [" Ana@Example.com ", "ana@example.com"],
  ["ａｎａ＠example.com", "ana@example.com"],
  ["José@example.com", "josé@example.com"],
])("normalizes the address %j to %s", (text, expectedAddress) => {
  expect(createEmailSchema("Invalid").parse(text)).toBe(expectedAddress);
});

it.each(["", "ana", "ana@example", "ana maria@example.com"])("rejects the address %j", (text) => {
  expect(createEmailSchema("Invalid").safeParse(text).success).toBe(false);
});
