import { Motion, type MotionProps } from "./motion";

export function FadeDown(props: Omit<MotionProps, "kind">) {
  return <Motion kind="fade-down" {...props} />;
}

export function LiveDot() {
  return <Motion kind="pulse" className="h-2 w-2 rounded-full bg-danger" />;
}
