import type { FakePhone, PhoneSettings } from '../fakes/fakePhone';

export type PreviewOptions = Partial<PhoneSettings> & { apiUrl?: string; fontScale?: number };

export type PreviewControl = {
  phone: FakePhone;
  pressNotification(index: number): void;
  openDeepLink(url: string): void;
};

declare global {
  interface Window {
    /** Set by a browser test before the page loads. Settings apply to the tab's first load only. */
    previewOptions?: PreviewOptions;
    /** Lets a browser test read and change the fake phone. */
    previewControl: PreviewControl;
  }
}
