import { useEffect, useRef, useState, type ReactNode } from "react";
import { systemClock } from "@/adapters/clock";
import { connectDevice, type Device } from "./device";
import { StatusIndicators } from "./status-indicators";

const URL_SYNC_INTERVAL_MS = 500;

interface Props {
  device: Device | null;
  onConnect: (device: Device | null) => void;
}

/** The app runs in an iframe, so that its window has a phone's dimensions. */
export function PhoneFrame({ device, onConnect }: Props): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(location.href);

  useEffect(() => {
    /** The address bar follows the app, so that a reload returns to the same screen. */
    function syncUrl(): void {
      const frameUrl = frameRef.current?.contentDocument?.URL;
      if (frameUrl?.startsWith(location.origin) && frameUrl !== location.href) history.replaceState(null, "", frameUrl);
    }
    return systemClock.startInterval(syncUrl, URL_SYNC_INTERVAL_MS);
  }, []);

  return (
    <div className="phone">
      <div className="phone-status-bar">{device && <StatusIndicators simulation={device.simulation} />}</div>
      <iframe
        ref={frameRef}
        name="app"
        title="Waytale"
        src={initialUrl}
        allow="autoplay; fullscreen"
        onLoad={(event) => void connectDevice(event.currentTarget.contentWindow).then(onConnect)}
      />
    </div>
  );
}
