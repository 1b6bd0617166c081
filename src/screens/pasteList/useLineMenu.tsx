import { useDialogs } from '../../components/dialogs/useDialogs';
import { useTranslate } from '../../contexts/TranslationContext';
import type { LineRole } from '../../exchange/parse/text/textList';
import { joinDetails } from '../../locales/formatters';
import { getSongIdentity } from '../../model/songIdentity';
import type { LineChoice, ReviewedLine } from './lineChoices';
import { LineIcon } from './LineIcon';

/** Returns a function that asks what a line is. It resolves to null when the user cancels. */
export function useLineMenu(): (line: ReviewedLine) => Promise<LineChoice | null> {
  const t = useTranslate();
  const { showMenu } = useDialogs();

  return function showLineMenu(line) {
    const chosenIdentity = line.role === 'song' ? line.knownSong?.identity : undefined;
    const roles = new Set<LineRole>(['song', 'heading', line.parsedRole, 'omitted']);
    return showMenu<LineChoice>({
      title: line.text,
      items: [
        ...line.candidates.map(knownSong => ({
          value: { role: 'song' as const, knownSong },
          label: knownSong.title,
          description: joinDetails(t('paste.known'), knownSong.artist),
          leading: <LineIcon kind="known" />,
          isCurrent: knownSong.identity === chosenIdentity,
        })),
        ...[...roles]
          // A song with a known title and artist cannot be a new song.
          .filter(
            role =>
              role !== 'song' ||
              !line.candidates.some(known => known.identity === getSongIdentity(line.song)),
          )
          .map(role => ({
            value: { role, knownSong: null },
            label: t(`paste.roles.${role}`),
            leading: <LineIcon kind={role} />,
            isCurrent: role === line.role && !chosenIdentity && !line.hasOpenQuestion,
          })),
      ],
    });
  };
}
