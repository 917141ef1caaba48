import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { Logo } from "@/components/layout/logo";
import { useAppFonts } from "@/hooks/app/useAppFonts";
import { CONTROL_STYLES } from "./controls/control-styles";
import type { Device } from "./device";
import { PhoneFrame } from "./phone-frame";
import { PREVIEW_STYLES } from "./preview-styles";
import { SimulationControls } from "./simulation-controls";
import { createThemeVariables } from "./theme-variables";

// The API is on the same computer, so it is reachable when the browser reports no network.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: "always", retry: 1 }, mutations: { networkMode: "always" } },
});

export function PreviewPage(): ReactNode {
  const [device, setDevice] = useState<Device | null>(null);
  useAppFonts();

  return (
    <main className="preview" style={createThemeVariables()}>
      <style>{PREVIEW_STYLES + CONTROL_STYLES}</style>
      <PhoneFrame device={device} onConnect={setDevice} />
      <aside className="panel" aria-label="Simulation">
        <header>
          <Logo size={46} />
          <div>
            <h1>Waytale preview</h1>
            <p className="panel-hint">
              {device
                ? "The real app and server, on a simulated phone."
                : "Waiting for the app. It runs in one browser tab at a time."}
            </p>
          </div>
        </header>
        <QueryClientProvider client={queryClient}>
          {device && <SimulationControls device={device} />}
        </QueryClientProvider>
      </aside>
    </main>
  );
}
