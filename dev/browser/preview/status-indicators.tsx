import dayjs from "dayjs";
import { useEffect, useState, type ReactNode } from "react";
import { MaterialDesignIcons } from "@/assets/icon-font";
import { systemClock } from "@/adapters/clock";
import type { IconName } from "@/components/layout/icon";
import type { Simulation, SimulationState } from "../../simulation/simulation";
import { useSimulationState } from "./useSimulationState";

const CLOCK_INTERVAL_MS = 1000;

const NETWORK_ICONS: Record<SimulationState["network"], IconName> = {
  online: "signal-cellular-3",
  unresponsive: "signal-cellular-1",
  offline: "airplane",
};

interface Props {
  simulation: Simulation;
}

export function StatusIndicators({ simulation }: Props): ReactNode {
  const { clockOffsetMs, network, areLocationServicesEnabled } = useSimulationState(simulation);
  const [nowMs, setNowMs] = useState(systemClock.getNowMs);

  useEffect(() => systemClock.startInterval(() => setNowMs(systemClock.getNowMs()), CLOCK_INTERVAL_MS), []);

  return (
    <>
      <time title="Simulated time">{dayjs(nowMs + clockOffsetMs).format("HH:mm")}</time>
      {areLocationServicesEnabled && <MaterialDesignIcons aria-hidden name="near-me" size={15} color="white" />}
      <MaterialDesignIcons aria-hidden name={NETWORK_ICONS[network]} size={15} color="white" />
    </>
  );
}
