export function FakeDatePicker({ label, value, minDate, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value ?? ''}
      min={minDate}
      // A half-typed year is a valid date too.
      onChange={(event) => event.target.value >= '2000' && onChange(event.target.value)}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
