import { expect, test } from 'vitest';
import { isObscene } from '../../../server/groups/wordFilter';
import { readShippedTables } from '../../support/catalogue';

const list = (text: string) => text.split(',').map(item => item.trim());

test('real names get through', () => {
  const names = list(`Assunta, Assunção, Assia, Asse, Aßmann, Analia, Annalena, Annalisa, Anuschka,
    Anusia, Janusz, Jaanus, Tanushree, Arsène, Arseniy, Cumali, Cuma, Cumhur, Cummings, Dick,
    Dickie, Dickson, Dickens, Benedick, Van Dyke, De Cock, Cockburn, Hancock, Cocks, Fagerlund,
    Fagan, Fanny, Fock, Fuchs, Fu, Fukuda, Kike, Kanal, Lanalee, Negrón, Montenegro, Nigel, Nigar,
    Penistone, Pissarro, Rapetti, Raperi, Semen, Semenya, Shital, Yamashita, Titta, Titti, Tito, Tiit,
    Tit, Turdi, Wankel, Wanke, Bichler, Babich, Cuntz, Scunthorpe, Sexton, Essex, Hooker, Georgy,
    György, Virginia, Regina, Pornic, Slutsky, Cornelia, Þórhildur, Łukasz, Gökçe, Ασπασία, Сергей,
    Anna 455, 45s, 🇸🇪 Åsa 💃, Ässä, Åbo`);
  expect(names.filter(isObscene)).toEqual([]);
});

test('every artist and song of the contest gets through', async () => {
  const { entries } = await readShippedTables();
  expect(entries.flatMap(entry => [entry.artistName, entry.song]).filter(isObscene)).toEqual([]);
});

test('everyday titles get through', () => {
  const titles = list(`Class of 2025, Cocktails & douze points, Toujours en retard, Dicke Freunde,
    Sex vänner i soffan, Summa cum laude, El gato negro, FK Partizan fans, Grand final!!!`);
  expect(titles.filter(isObscene)).toEqual([]);
});

test('obscenities are caught, also in disguise', () => {
  const obscene =
    list(`fuck, FUCK YOU, Motherfucker, f*ck, fück, fuuuuck, ｆｕｃｋ, fu\u200dck, sh1t,
    Shit songs, Shitty, shithead99, $hit, b!tch, Big_Bitch, asshole, a55, wanker, cunts, twat, Whore,
    dickhead, n1gger, faggot, penis, Anna the slut, porn night, bastard!, bollocks, Enculé, Kurwa`);
  expect(obscene.filter(text => !isObscene(text))).toEqual([]);
});
