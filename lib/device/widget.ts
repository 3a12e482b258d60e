import type { WidgetContent } from '@asara/contract/rules/widget';

export interface Widget {
  /** Stores the content where the home-screen widget reads it, and has the widget drawn again. */
  show(content: WidgetContent): Promise<void>;
}
