import type { NepalDate } from "@futsal/core";
import type { ReactNode } from "react";

export type DateChoice = {
  value: NepalDate;
  onChange: (date: NepalDate) => void;
  min?: NepalDate;
  max?: NepalDate;
  className?: string;
};

export type DatePickerProps = DateChoice & { label: string; children: ReactNode };
