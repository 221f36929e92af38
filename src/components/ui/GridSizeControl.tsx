import { SegmentedControl } from './SegmentedControl';

const GRID_SIZE_OPTIONS = [5, 10, 20, 40].map((value) => ({ value, label: String(value) }));

interface GridSizeControlProps {
  value: number;
  onChange(gridSize: number): void;
}

export function GridSizeControl(props: GridSizeControlProps) {
  return <SegmentedControl label="Grid size" options={GRID_SIZE_OPTIONS} {...props} />;
}
