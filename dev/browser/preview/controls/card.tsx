import type { ReactNode } from "react";
import { MaterialDesignIcons } from "@/assets/icon-font";
import type { IconName } from "@/components/layout/icon";

interface Props {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function Card({ icon, title, children }: Props): ReactNode {
  return (
    <section className="panel-card" aria-label={title}>
      <h2>
        <MaterialDesignIcons aria-hidden name={icon} size={20} color="var(--primary)" />
        {title}
      </h2>
      {children}
    </section>
  );
}
