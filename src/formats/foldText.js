const ASCII_PATTERN = /^[\0-\x7f]*$/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const FIRST_SURROGATE = "\ud800";

// On Android, `normalize` and a non-ASCII `toLowerCase` call into Java, so each runs only once for
// each distinct character.
const foldedCharacters = new Map();

function foldCharacter(character) {
  const folded =
    character >= FIRST_SURROGATE
      ? character
      : character.toLowerCase().normalize("NFD").replace(COMBINING_MARK_PATTERN, "");
  foldedCharacters.set(character, folded === "ς" ? "σ" : folded);
  return foldedCharacters.get(character);
}

/** Returns `text` in lower case, without accents and with final sigma as σ, for comparisons. */
export function foldText(text) {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  let foldedText = "";
  for (let index = 0; index < text.length; index += 1) {
    foldedText += foldedCharacters.get(text[index]) ?? foldCharacter(text[index]);
  }
  return foldedText;
}
