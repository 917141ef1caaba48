import { createServices } from "@/app/create-services";
import { buildArea } from "@/test/builders/catalog";
import { buildPathNetwork } from "@/test/builders/path-network";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { createWalkPlanner } from "../walk-planner";

it("builds an area's path graph once", async () => {
  const adapters = createFakeAdapters();
  adapters.network.addRoute("GET", "/media/paths.json", () => buildPathNetwork([{ points: "0,0 300,0" }]));
  const services = await createServices(adapters);
  const planner = createWalkPlanner(services, services.catalog);
  const area = buildArea({ pathNetworkUrl: "/media/paths.json" });

  const firstGraph = await planner.loadPathGraph(area);
  const secondGraph = await planner.loadPathGraph(area);

  expect(firstGraph).not.toBeNull();
  expect(secondGraph).toBe(firstGraph);
});
