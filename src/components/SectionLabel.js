import { AppText } from "./AppText";

export function SectionLabel(textProps) {
  return <AppText variant="labelSmall" isSecondary role="heading" {...textProps} />;
}
