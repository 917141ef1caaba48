import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { signInAsync } from "expo-apple-authentication";
import { NativeAppleButton } from "@/adapters/apple-sign-in/native-apple-button";
import { nativeAppleSignIn } from "@/adapters/apple-sign-in/native-apple-sign-in";
import { createAccountFixture } from "@/test/account-fixture";
import { fakePlatformComponents } from "@/test/fake-platform-components";
import { buildErrorResponse } from "@/test/fakes/fake-network";
import { renderApp } from "@/test/render-app";

jest.useFakeTimers();

jest.mock("expo-apple-authentication", () => jest.requireActual("@/test/native-modules/expo-apple-authentication"));

async function openSignIn() {
  const { adapters, services } = await createAccountFixture({ appleSignIn: nativeAppleSignIn });
  const user = await renderApp(services, "/me", { ...fakePlatformComponents, AppleButton: NativeAppleButton });
  await user.press(screen.getByRole("button", { name: "Sign in" }));
  return { adapters, user };
}

async function submitEmail(user, email) {
  await user.paste(screen.getByLabelText("Email address"), email);
  await user.press(screen.getByRole("button", { name: "Send code" }));
}

async function openCodeStep() {
  const { adapters, user } = await openSignIn();
  await submitEmail(user, " Ana@Example.com ");
  return { adapters, user, codeInput: await screen.findByLabelText("6-digit code") };
}

it("signs in with a pasted code that contains spaces", async () => {
  const { codeInput, user } = await openCodeStep();

  await user.paste(codeInput, " 123 456 ");

  expect(await screen.findByText("ana@example.com")).toBeOnTheScreen();
});

it("rejects an incomplete address", async () => {
  const { user } = await openSignIn();

  await submitEmail(user, "ana@example");

  expect(await screen.findByRole("alert")).toHaveTextContent("Enter an address like you@example.com.");
});

it("says when the server is unreachable", async () => {
  const { adapters, user } = await openSignIn();
  await act(() => adapters.network.setCondition("offline"));

  await submitEmail(user, "ana@example.com");

  expect(await screen.findByRole("alert")).toHaveTextContent(/^We can’t reach Waytale/);
});

it.each([
  ["code_incorrect", "That code isn’t right. Check the email and try again."],
  ["code_expired", "That code has expired. Send yourself a new one."],
  ["too_many_attempts", "Too many wrong tries. Send yourself a new code."],
])("explains the refusal %s", async (errorCode, expectedMessage) => {
  const { adapters, codeInput, user } = await openCodeStep();
  adapters.network.addRoute("POST", "/auth/code/verify", () => buildErrorResponse(400, errorCode));

  await user.paste(codeInput, "000000");

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});

it("counts down to the next code", async () => {
  const { adapters } = await openCodeStep();

  await act(() => adapters.clock.advanceTime(29_000));

  expect(screen.getByText("Send a new code in 0:01")).toBeOnTheScreen();
});

it("sends a new code after the countdown", async () => {
  const { adapters, user } = await openCodeStep();
  await act(() => adapters.clock.advanceTime(30_000));

  await user.press(screen.getByRole("button", { name: "Send a new code" }));

  expect(await screen.findByText("A new code is on its way.")).toBeOnTheScreen();
});

it("keeps the address when the user goes back to change it", async () => {
  const { user } = await openCodeStep();

  await user.press(screen.getByRole("button", { name: "Use a different address" }));

  expect(screen.getByLabelText("Email address")).toHaveDisplayValue("ana@example.com");
});

it("signs in with Apple", async () => {
  await openSignIn();

  await fireEvent.press(screen.getByTestId("AppleAuthenticationButton"));

  expect(await screen.findByText("Apple Account")).toBeOnTheScreen();
});

it("shows no error when the user cancels Apple's sheet", async () => {
  await openSignIn();
  signInAsync.mockRejectedValueOnce(Object.assign(new Error("Cancelled"), { code: "ERR_REQUEST_CANCELED" }));

  await fireEvent.press(screen.getByTestId("AppleAuthenticationButton"));
  await waitFor(() => expect(screen.queryByLabelText("Loading")).not.toBeOnTheScreen());

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});
