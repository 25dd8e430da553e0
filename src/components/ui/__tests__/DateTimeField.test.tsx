import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DateTimeField } from "../DateTimeField";

jest.mock("../Icon", () => ({ Icon: () => null }));

function openPicker(mode: "date" | "time", value: string, onChange: () => void) {
  render(<DateTimeField label="When" mode={mode} value={value} onChange={onChange} />);
  if (Platform.OS === "ios") return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole("button"));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test.each([
  ["date", "2027-01-01", "2027-03-13"],
  ["time", "09:00", "22:00"],
] as const)("the native %s picker returns a wall-clock value", (mode, value, expected) => {
  const onChange = jest.fn();
  openPicker(mode, value, onChange).onChange({ type: "set" }, new Date(2027, 2, 13, 22, 0));
  expect(onChange).toHaveBeenCalledWith(expected);
});

test("dismissing the picker changes nothing", () => {
  const onChange = jest.fn();
  openPicker("date", "2027-01-01", onChange).onChange({ type: "dismissed" }, new Date());
  expect(onChange).not.toHaveBeenCalled();
});
