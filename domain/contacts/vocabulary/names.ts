import { splitTerms } from './terms';

/** Titles that precede a name, with or without a period. */
export const NAME_PREFIXES = new Set(
  splitTerms(`
    dr dra drs ddr dres prof professor doctor doktor docteur dott dottssa dssa mr mrs ms miss mx sir herr frau mme mlle
    dt uzm doc yrd dipl dipling dring mudr mddr assoc asst pd ztm sayin`),
);

/** Titles that could also be names, so they count only with a period. */
export const ABBREVIATED_NAME_PREFIXES = new Set(
  splitTerms(`
    med dent vet rer nat pol phil jur habil univ priv doz mag ing inz eng engr kfm kffr stom hc mult op opr ogr gor ars
    ecz av avv muh yuk hek sn sr sra srta sig sigra lic arch arq rag geom ir mgr lek hab ass assist rev hon`),
);

export const NAME_SUFFIXES = new Set(
  splitTerms(`
    jr sr ii iii iv esq phd dds dmd md bds mds msc bsc mba mph msd mbbs beng meng llm rdh rdt cdt cpa pmp rn facs facp
    fagd ficoi frcs fds fdsrcs mfds mjdf rcs mclindent mom`),
);

/** Words that begin a family name. */
export const NAME_PARTICLES = new Set(
  splitTerms(`
    von vom van zu zur zum der den ten ter te de del della dei degli di da das dos do du la le lo las los
    al el bin bint ben ibn abu abou st`),
);

/** Compared as printed, because a folded "Ó" equals the initial "O.". */
export const GAELIC_PARTICLES = new Set(splitTerms('Ó Ní Uí Mac Mc'));

/** Common second halves of Spanish and Portuguese given names. */
export const IBERIAN_MIDDLE_NAMES = new Set(
  splitTerms(`
    maria jose luis luiz carlos antonio manuel miguel angel javier pablo paulo pedro francisco fernando alberto eduardo
    ignacio jesus ramon henrique isabel carmen elena teresa paula luisa cristina sofia lucia belen pilar fernanda`),
);

/** Countries in which people usually have two family names. */
export const DOUBLE_SURNAME_COUNTRIES = new Set(splitTerms('ES PT BR MX CO CL PE VE EC BO PY UY CR PA GT DO CU'));
