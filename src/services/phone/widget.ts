import type { Widget } from '../widget';
import type { Spec } from './specs/NativeWidget';

export function createPhoneWidget(
  nativeWidget: Pick<Spec, 'publishSnapshot'>,
): Widget {
  return {
    publishSnapshot: snapshot =>
      nativeWidget.publishSnapshot(JSON.stringify(snapshot)),
  };
}
