import type { RouteInput } from '@karaoke/domain/contract';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { api } from '../../api';
import { Loaded } from '../../components/Loaded';
import { useSnapshot } from '../data';
import { FormScreen } from '../parts/FormScreen';
import { useWords } from '../wording';

type Subject = 'settings' | 'ranks' | 'holidays';
type Edit = RouteInput<`PUT /office/${Subject}`>;

interface Props {
  subject: Subject;
  schema: z.ZodType<object>;
  children: ReactNode;
}

/** The form of something that the chain has one of. */
export function ChainScreen({ subject, schema, children }: Props): ReactNode {
  const t = useWords();
  return (
    <Loaded query={useSnapshot([subject], () => api(`GET /office/${subject}`))}>
      {({ version, ...values }) => (
        <FormScreen
          title={t(`screens.${subject}`)}
          hint={t(`${subject}.hint`)}
          subjectId={subject}
          schema={schema}
          values={values}
          save={(fields) =>
            api(`PUT /office/${subject}`, {
              body: { ...fields, version },
            } as Edit)
          }
        >
          {children}
        </FormScreen>
      )}
    </Loaded>
  );
}
