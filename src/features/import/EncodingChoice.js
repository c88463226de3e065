import { useTranslation } from "react-i18next";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { OptionCard } from "../../components/OptionCard";
import { useChangeSettings, useSetting } from "../../hooks/useSettings";

const ENCODING_ICONS = { "windows-1253": "alphabet-greek", "windows-1252": "alphabet-latin" };

/** `samples` maps each legacy encoding to some of the file's text read in it. */
export function EncodingChoice({ samples }) {
  const { t } = useTranslation();
  const legacyEncoding = useSetting("legacyEncoding");
  const changeSettings = useChangeSettings();
  return (
    <Card role="radiogroup">
      <AppText>{t("import.encodingQuestion")}</AppText>
      {Object.entries(samples).map(([encoding, sample]) => (
        <OptionCard
          key={encoding}
          icon={ENCODING_ICONS[encoding]}
          title={t(`import.encodings.${encoding}`)}
          caption={sample}
          isSelected={encoding === legacyEncoding}
          onPress={() => changeSettings({ legacyEncoding: encoding })}
        />
      ))}
    </Card>
  );
}
