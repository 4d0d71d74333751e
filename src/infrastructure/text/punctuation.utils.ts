/** The Arabic, ideographic, full-width and half-width ideographic commas. */
const COMMA_PATTERN = /[\u060c\u3001\uff0c\uff64]/g;
/** The Arabic and full-width semicolons. */
const SEMICOLON_PATTERN = /[\u061b\uff1b]/g;

/** Returns `text` with the commas and semicolons of every interface language written as "," and ";". */
export function normaliseSeparators(text: string): string {
  return text.replace(COMMA_PATTERN, ',').replace(SEMICOLON_PATTERN, ';');
}
