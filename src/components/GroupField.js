import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_GROUP_NAME_LENGTH } from "../formats/limits";
import { ChipScroller, ChoiceChip } from "./ChoiceChip";
import { TextField } from "./TextField";

/** Returns the stored form of a typed group name: trimmed, or undefined for no group. */
export function parseGroupName(text) {
  return text.trim() || undefined;
}

/** A group name, typed or chosen from `groupNames`. Tapping the chosen chip clears it. */
export function GroupField({ value, onChange, groupNames = [], ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <TextField
        label={t("groups.field")}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_GROUP_NAME_LENGTH}
        {...fieldProps}
      />
      {groupNames.some((name) => name !== value) && (
        <ChipScroller>
          {groupNames.map((name) => (
            <ChoiceChip
              key={name}
              label={name}
              isSelected={name === value}
              onPress={() => onChange(name === value ? "" : name)}
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
});
