import { useState } from "react";
import { ChipGroup, Sheet, TextBox } from "@/components/ui";
import { useSuggestions } from "@/search";
import { useAreas } from "@/venues";

const MAX_AREA_LENGTH = 60;

type AreaSheetProps = {
  noneLabel: string;
  value: string | undefined;
  onChange: (area: string | undefined) => void;
  onClose: () => void;
};

export function AreaSheet({ noneLabel, value, onChange, onClose }: AreaSheetProps) {
  const [typed, setTyped] = useState("");
  const wanted = typed.trim();
  const popular = useAreas();
  const suggested = useSuggestions(wanted).data?.areas ?? [];
  const names = (wanted ? suggested : popular).map(({ name }) => name);
  // People also play where no venue is listed yet.
  const choices = wanted && names.length === 0 ? [wanted] : names;

  function choose(area: string | undefined) {
    onChange(area);
    onClose();
  }

  return (
    <Sheet open title="Choose an area" onClose={onClose}>
      <TextBox
        label="Search areas"
        placeholder="Baneshwor, बानेश्वर…"
        autoCorrect={false}
        maxLength={MAX_AREA_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <ChipGroup<string | undefined>
        label="Areas"
        options={[
          { value: undefined, label: noneLabel },
          ...choices.map((name) => ({ value: name, label: name })),
        ]}
        value={value}
        onChange={choose}
      />
    </Sheet>
  );
}
