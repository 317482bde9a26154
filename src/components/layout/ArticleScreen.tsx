import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ArticleScreenProps {
  title: string;
  sections: readonly { title: string; body: string }[];
}

/** A read-only screen of titled paragraphs. */
export function ArticleScreen({ title, sections }: ArticleScreenProps) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {sections.map(section => (
        <Card key={section.title}>
          <AppText role="heading" variant="subheading">
            {section.title}
          </AppText>
          <AppText colour="textSecondary">{section.body}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
