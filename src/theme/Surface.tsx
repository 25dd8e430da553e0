import { vars } from "nativewind";
import { createContext, use, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { SURFACE_PALETTES, type Palette } from "./palettes";

export type PaletteColor = keyof Palette;

type Props = Omit<ViewProps, "style"> & { tone: keyof typeof SURFACE_PALETTES };

function toVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--color-${name}`, value])),
  );
}

const VARIABLES = {
  dark: toVariables(SURFACE_PALETTES.dark),
  light: toVariables(SURFACE_PALETTES.light),
};

const PaletteContext = createContext<Palette>(SURFACE_PALETTES.dark);

/** Sets what semantic colours such as `bg-card` and `text-ink` mean in its subtree. */
export function Surface({ tone, ...viewProps }: Props): ReactElement {
  return (
    <PaletteContext value={SURFACE_PALETTES[tone]}>
      <View style={VARIABLES[tone]} {...viewProps} />
    </PaletteContext>
  );
}

/** For props that take a colour value and not a class name. */
export function usePalette(): Palette {
  return use(PaletteContext);
}
