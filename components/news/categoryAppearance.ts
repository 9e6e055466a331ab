import type { AccentName, IconName } from '@/constants/theme';
import type { ArticleCategory } from '@/domain/news';

export const CATEGORY_APPEARANCE: Record<ArticleCategory, { icon: IconName; color: AccentName }> = {
  research: { icon: 'flask', color: 'blue' },
  care: { icon: 'medkit', color: 'teal' },
  dailyLife: { icon: 'sunny', color: 'orange' },
  community: { icon: 'people', color: 'purple' },
  app: { icon: 'apps', color: 'green' },
  other: { icon: 'newspaper', color: 'blue' },
};
