import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import {
  type Box,
  FindGame,
  type Hearable,
  type Language,
  ListenBoard,
  ListenOrFind,
  picturesOfThings,
  makeQuestion,
  Picture,
  placeAt,
  useCurrentLanguage,
  Writing,
} from '@/kit';

import { ALPHABETS, type Letter } from './alphabets';
import { askLines, inviteLines, tellLines } from './lines';
import { menuLines } from './menuLines';
import { SAMPLE_LETTERS } from './samples';

function LetterFace({ letter, box }: { readonly letter: Letter; readonly box: Box }): ReactElement {
  const { x, y, width, height } = box;
  // The line is taller than its letters, so that no phone clips a dot or a cedilla.
  const line = { x: x - width * 0.1, y: y - height * 0.06, width: width * 1.2, height: height * 0.68 };
  return (
    <>
      <Picture source={letter.picture} box={{ x, y: y + height * 0.54, width, height: height * 0.5 }} />
      <Writing
        kind="title"
        allowFontScaling={false}
        style={[placeAt(line), styles.letters, { fontSize: height * 0.47, lineHeight: line.height }]}
      >
        {letter.capital + letter.small}
      </Writing>
    </>
  );
}

function toItem(letter: Letter, language: Language): Hearable {
  const { id } = letter;
  return {
    id,
    label: tellLines[id],
    tell: [tellLines[id]],
    example: letter.picture,
    // Turkish letter names differ by a single sound, and its question has no picture word to tell them apart.
    ask: language === 'tr' ? [askLines[id], tellLines[id]] : [askLines[id]],
    draw: (box) => <LetterFace letter={letter} box={box} />,
  };
}

export function Letters(): ReactElement {
  const language = useCurrentLanguage();
  const letters = useMemo(() => ALPHABETS[language].map((letter) => toItem(letter, language)), [language]);
  // The keys start afresh in a new language, whose alphabet may lack the letter being asked for.
  return (
    <ListenOrFind
      family="orange"
      names={menuLines}
      pictures={picturesOfThings(...SAMPLE_LETTERS)}
      listen={<ListenBoard key={language} items={letters} family="blue" invitation={inviteLines.touch} />}
      find={
        <FindGame<Hearable>
          key={language}
          family="blue"
          deal={(last) => makeQuestion(letters, 3, last, Math.random)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ letters: { textAlign: 'center', pointerEvents: 'none' } });
