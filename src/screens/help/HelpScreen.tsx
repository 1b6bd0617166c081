import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '../../components/forms/FormScrollView';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { GroupedList } from '../../components/layout/GroupedList';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useTranslate } from '../../contexts/TranslationContext';
import { HelpTopic } from './HelpTopic';
import { TOPIC_GROUPS } from './topics';

export function HelpScreen(): ReactNode {
  const t = useTranslate();
  const { t: tHelp } = useTranslation('help');

  return (
    <Screen header={<Header title={t('common.help')} />}>
      <DeferredContent>
        <FormScrollView>
          {TOPIC_GROUPS.map(({ name, topics }) => (
            <GroupedList key={name} title={tHelp(`groups.${name}`)}>
              {topics.map(topic => (
                <HelpTopic key={topic.name} {...topic} />
              ))}
            </GroupedList>
          ))}
        </FormScrollView>
      </DeferredContent>
    </Screen>
  );
}
