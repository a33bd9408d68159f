import groupBy from 'lodash/groupBy.js';
import type { Progress } from '../webClient';
import { downloadPhoto } from './download';
import type { PhotoPack } from './photoPack';
import { choosePicture, type Subject } from './subjects';
import type { Wikipedia } from './wikipedia';

/** Adds to the pack the photos that it lacks, a year at a time and the newest first. */
export async function fetchPhotos(
  subjects: Subject[],
  pack: PhotoPack,
  wikipedia: Wikipedia,
  progress: Progress,
): Promise<void> {
  const wanted = subjects.filter(subject => !pack.has(subject));
  const years = Object.entries(groupBy(wanted, subject => subject.key.year)).reverse();
  let done = subjects.length - wanted.length;
  if (done > 0) progress(`Carrying on: ${done} of ${subjects.length} are in the pack already.`);

  for (const [year, subjectsOfYear] of years) {
    const titles = subjectsOfYear.flatMap(subject => subject.titles);
    const articles = await wikipedia.articles(titles, Number(year));
    const choices = subjectsOfYear.map(subject => ({
      subject,
      ...choosePicture(subject, articles),
    }));
    const files = await wikipedia.files(choices.flatMap(each => ('file' in each ? each.file : [])));

    for (const choice of choices) {
      const { subject } = choice;
      const photo =
        'file' in choice ? await downloadPhoto(wikipedia, files.get(choice.file)) : choice;
      if ('picture' in photo) await pack.add(subject, photo);
      const outcome = 'picture' in photo ? `photo by ${photo.author}` : `skipped, ${photo.skipped}`;
      progress(`[${++done}/${subjects.length}] ${year} ${subject.name}: ${outcome}`);
    }
  }
}
