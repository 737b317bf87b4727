import { hasRole } from '@relief/domain/accounts/roles';
import type { Person } from '@relief/domain/accounts/user';
import { personName } from '@relief/domain/messages/person-name';
import type { Subject } from '@relief/domain/moderation/subject';
import type { ReactNode } from 'react';

import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';

const SCREENS = { request: 'Request', status: 'Status', responder: 'Responder' } as const;

interface SubjectCardProps {
  subject: Subject;
  person: Person;
  excerpt: string | null;
  hidden: boolean;
  badge: string;
  actions: ReactNode;
  children: ReactNode;
}

/** Something reported or hidden, with what a moderator can do about it. */
export function SubjectCard(props: SubjectCardProps) {
  const { subject, person, excerpt, hidden, badge, actions, children } = props;
  const t = useT();
  const { user } = useSession();
  const { open } = useNavigator();
  const { type, id } = subject;
  const hasScreen = type === 'request' || type === 'status' || type === 'responder';
  return (
    <Card variant="outlined" gap="md" role="article">
      <Row wrap spread>
        <Heading variant="strong">
          {t(`moderation.subject.${type}`, { name: personName(person, t) })}
        </Heading>
        <Badge label={badge} />
      </Row>
      {excerpt ? (
        <Card>
          <Text selectable>{excerpt}</Text>
        </Card>
      ) : null}
      {children}
      <Row wrap gap="sm">
        {hasScreen && (!hidden || hasRole(user, 'coordinator')) && (
          <Button
            variant="secondary"
            label={t('reports.open')}
            onPress={() => open(SCREENS[type], { id })}
          />
        )}
        {actions}
      </Row>
    </Card>
  );
}
