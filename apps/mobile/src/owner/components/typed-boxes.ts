// The keyboard and manners of each kind of box in the owner's forms.
export const NUMBER_BOX = { inputMode: "numeric", selectTextOnFocus: true } as const;

export const RUPEES_BOX = { ...NUMBER_BOX, prefix: "NPR" } as const;

export const TIME_BOX = {
  keyboardType: "numbers-and-punctuation",
  autoCapitalize: "none",
  autoCorrect: false,
  className: "flex-1",
} as const;
