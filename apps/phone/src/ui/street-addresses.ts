const word = String.raw`(?:[A-Z][A-Za-z’'-]{0,20}|\d{1,3}(?:st|nd|rd|th))`;
const numberAndName = String.raw`(?<![\w:$.,/-])\d{1,5} (?:[NSEW]\. )?(?:${word} ){1,4}`;
const town = String.raw`, (?:St\. )?${word}(?: ${word}){0,2}, [A-Z]{2}\b(?: \d{5}\b)?`;

// Without a town, only these make a street: "10 Coat Drive" and "13 Wednesday St. Hilary" do not.
const surelyStreet = String.raw`(?:Street|Avenue|Ave|Road|Rd|Boulevard|Blvd|Lane|Parkway|St(?!\.? [A-Z]))\b`;

const address = new RegExp(String.raw`(${numberAndName}(?:${word}\.?${town}|${surelyStreet}))`);

/** Cuts a text into pieces, and marks those that are US street addresses. */
export function splitAtStreetAddresses(text: string) {
  return text.split(address).map((piece, index) => ({ text: piece, isPlace: index % 2 === 1 }));
}
