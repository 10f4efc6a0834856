import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';

import { HelpTopic } from './HelpTopic';

const TOPICS = [
  { name: 'planning', icon: 'navigate-outline' },
  { name: 'favourites', icon: 'star-outline' },
  { name: 'scan', icon: 'qr-code-outline' },
  { name: 'notices', icon: 'megaphone-outline' },
  { name: 'languages', icon: 'language-outline' },
] as const;

export const HelpScreen = (): ReactElement => {
  return (
    <Page>
      <Card rows>
        {TOPICS.map(({ name, icon }) => (
          <HelpTopic key={name} name={name} icon={icon} />
        ))}
      </Card>
    </Page>
  );
};
