import { act, renderHook } from "@testing-library/react-native";
import { useDebouncedValue } from "../useDebouncedValue";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderDebouncedValue() {
  return renderHook((value: string) => useDebouncedValue(value, 250), { initialProps: "" });
}

it("returns a value that has been unchanged for the delay", async () => {
  const { result, rerender } = await renderDebouncedValue();

  await rerender("m");
  await act(() => jest.advanceTimersByTime(250));

  expect(result.current).toBe("m");
});

it("restarts the delay on each change", async () => {
  const { result, rerender } = await renderDebouncedValue();

  await rerender("m");
  await act(() => jest.advanceTimersByTime(200));
  await rerender("mo");
  await act(() => jest.advanceTimersByTime(200));

  expect(result.current).toBe("");
});
