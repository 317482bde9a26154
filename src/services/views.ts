import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** An `IsoDate` or a `TimeOfDay`, according to `mode`. */
  initialValue: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface PdfViewerProps {
  path: string;
  onError(): void;
}

export interface NativeViews {
  /** A complete modal picker, shown for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Scrollable pages that fill the parent view. */
  PdfViewer: ComponentType<PdfViewerProps>;
}
