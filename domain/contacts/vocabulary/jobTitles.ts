import { createTermMatcher } from './terms';

const ENGLISH_ROLES = `
  ceo cfo coo cto cmo cio cso cco vp svp evp *president* chairman chairwoman chair chief head *founder owner partner
  proprietor principal *manager *managerin director* officer executive supervisor coordinator lead leader specialist
  consultant advisor adviser representative rep agent associate assistant analyst engineer developer designer architect
  scientist researcher professor lecturer instructor trainer educator student resident intern fellow dean technician
  technologist dentist *dontist *ologist surgeon physician practitioner hygienist therapist nurse pharmacist buyer
  purchaser accountant controller administrator secretary receptionist editor journalist attorney counsel ceramist
  planner strategist expert`;

const GERMAN_ROLES = `
  *fuhrer *fuhrerin *fuehrer *fuhrung *leiter *leiterin *leitung *inhaber *inhaberin *arzt *arztin *techniker
  *technikerin *meister *meisterin *berater *beraterin *referent *referentin *assistent *assistentin *assistenz
  *chirurg *chirurgin *orthopade *orthopadin *ologe *ologin *ingenieur* *kaufmann *kauffrau *kaufer *kauferin
  *spezialist* *mitarbeiter* *bearbeiter* *beauftragte* *angestellte* *entwickler* *direktor* *koordinator* *betreuer*
  *vertreter* *reprasentant* vorstand* *vorsitzende* prokurist* *grunder *grunderin gesellschafter* partnerin apotheker*
  dozent* professorin studentin *hygieniker* zfa zmv zmp`;

const TURKISH_ROLES = `
  mudur muduru *hekim *hekimi tabip tabibi doktoru cerrah cerrahi uzman uzmani sorumlu sorumlusu yonetici* yonetmen*
  temsilci* baskan baskani yardimcisi kurucu* ortak ortagi sahibi sef sefi muhendis muhendisi teknisyen* tekniker*
  danisman danismani asistan* uyesi gorevlisi yetkilisi elemani lideri eczaci sekreter* dekan avukat stajyer`;

const OTHER_ROLES = `
  directeur directrice gerant* responsable chef charge chargee fondat* dentiste chirurgien* prothesiste conseill*
  attache delegue* acheteu* direttore direttrice responsabile titolare amministrat* odontoiatra odontotecnico socio
  consulente agente dentista gerente jefe jefa diretor* fundador* propietari* odontologo odontologa
  coordinador* asesor* tecnico
  ingenier* ejecutiv* representante delegad* eigenaar tandarts adviseur dyrektor kierownik prezes wlasciciel*
  specjalist* lekarz stomatolog przedstawiciel menedzer reditel* jednatel* директор менеджер врач руководитель`;

export const hasRoleTerm = createTermMatcher(ENGLISH_ROLES + GERMAN_ROLES + TURKISH_ROLES + OTHER_ROLES);

/** Business functions, which stand in for the job title on a card that names no role. */
export const hasDepartmentTerm = createTermMatcher(`
  sales marketing purchasing procurement export development operations finance research support relations affairs
  department dept division team vertrieb* *einkauf verkauf *dienst *abteilung *management entwicklung satis pazarlama
  satin_alma satinalma ihracat bolumu departmani anabilim ventes achats vendite acquisti ventas compras`);
