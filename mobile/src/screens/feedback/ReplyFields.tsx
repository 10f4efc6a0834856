import type { SharedDatum } from '@badator/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextField } from '@/components/ui/TextField';
import type { FeedbackForm } from '@/hooks/feedback/useFeedbackForm';
import { usePrivacy } from '@/hooks/queries/usePrivacy';

type Props = Pick<FeedbackForm, 'draft' | 'isEmailValid' | 'edit'>;

export const ReplyFields = ({
  draft,
  isEmailValid,
  edit,
}: Props): ReactElement => {
  const { t } = useTranslation('feedback');
  const navigation = useNavigation();
  const { data: statement } = usePrivacy();
  const [isTyping, setIsTyping] = useState(false);

  const receiving = (datum: SharedDatum): string[] =>
    (statement?.recipients ?? [])
      .filter(({ receives }) => receives.includes(datum))
      .map(({ name }) => name);

  const passedOn = (datum: 'feedback' | 'email'): string => {
    const names = receiving(datum).join(', ');
    return names
      ? t(`passedOn.${datum}`, { names })
      : t(`notPassedOn.${datum}`);
  };

  const hasConsent = draft.consentedRecipients !== null;
  const hasEmail = draft.replyEmail.trim() !== '';
  const problem = t(hasEmail ? 'email.invalid' : 'email.missing');

  return (
    <>
      <SectionTitle>{t('reply')}</SectionTitle>
      <TextField
        label={t('email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={draft.replyEmail}
        hint={isEmailValid ? t('email.hint') : problem}
        error={isEmailValid || isTyping ? undefined : problem}
        onChangeText={(replyEmail) => edit({ replyEmail })}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
      <Card rows>
        <CheckRow
          label={t('consent')}
          hint={passedOn('email')}
          value={hasConsent}
          onChange={(ticked) =>
            edit({ consentedRecipients: ticked ? receiving('email') : null })
          }
        />
        <ListRow
          title={t('readers.title')}
          subtitle={
            statement
              ? `${t('readers.known', { controller: statement.controller })} ${passedOn('feedback')}`
              : t('readers.unknown')
          }
          accessibilityHint={t('readers.opensPrivacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
    </>
  );
};
