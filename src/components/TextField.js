import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { TextInput, useTheme } from "react-native-paper";

import { RADIUS } from "../theme/tokens";
import { AppText } from "./AppText";

/** The keypads that have a minus sign and a comma. The iOS numeric keypad lacks the minus sign. */
const SIGNED_NUMBER_PROPS = {
  keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
  autoCorrect: false,
};

export function TextField({ label, errorMessage, isNumeric, onBlur, ...inputProps }) {
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View>
      <View style={[styles.frame, { borderColor: errorMessage ? colors.error : validBorderColor }]}>
        <TextInput
          label={label}
          aria-label={label}
          error={Boolean(errorMessage)}
          keyboardAppearance={dark ? "dark" : "light"}
          underlineStyle={styles.underline}
          style={{ backgroundColor: colors.surface }}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...(isNumeric ? SIGNED_NUMBER_PROPS : null)}
          {...inputProps}
        />
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="bodySmall" color={colors.error} style={styles.error}>
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

/** A TextField bound to the Formik field `name`. Its error shows once it has text or was left. */
export function FormField({ form, name, ...fieldProps }) {
  const value = form.values[name];
  return (
    <TextField
      value={value}
      errorMessage={value !== "" || form.touched[name] ? form.errors[name] : undefined}
      onChangeText={(text) => form.setFieldValue(name, text)}
      onBlur={() => form.setFieldTouched(name)}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderWidth: 1, borderRadius: RADIUS.control },
  underline: { display: "none" },
  error: { paddingHorizontal: 16, paddingTop: 4 },
});
