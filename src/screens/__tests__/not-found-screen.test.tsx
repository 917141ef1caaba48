import { screen } from "@testing-library/react-native";
import { createServices } from "@/app/create-services";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { renderApp } from "@/test/render-app";

it("shows the not-found screen for a link that matches no screen", async () => {
  const services = await createServices(createFakeAdapters());

  await renderApp(services, "/unknown/path");

  expect(screen.getByRole("heading", { name: "We can’t find that page" })).toBeOnTheScreen();
});
