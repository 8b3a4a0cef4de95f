import { updateCompany } from '@/domain/company/commands';
import { createBrand, createProduct, createTemplate } from '@/domain/products/commands';
import type { Product, Template } from '@/domain/products/schema';
import type { Seeder } from './seeder';

type Component = Template['components'][number];

const LIRA_PER_EURO = 50;

function defineComponent(name: string, ruleType: Component['ruleType'], factor: number, euros?: number): Component {
  return { name, ruleType, factor, listPrices: euros ? { EUR: euros, TRY: Math.round(euros * LIRA_PER_EURO) } : {} };
}

const BRAND_NAMES = ['Novadent', 'Ossimed', 'Lumiscan'];

const PRODUCTS: (Pick<Product, 'name' | 'category' | 'group'> & { brandNames: string[]; components?: Component[] })[] =
  [
    {
      name: 'Two Stage Implant',
      category: 'Implants',
      group: 'implant',
      brandNames: ['Novadent', 'Ossimed'],
      components: [
        defineComponent('Implant', 'perKit', 1, 89.9),
        defineComponent('Straight abutment', 'share', 0.75, 24.5),
        defineComponent('Angled abutment', 'share', 0.25, 32),
      ],
    },
    {
      name: 'Compressive Implant',
      category: 'Implants',
      group: 'implant',
      brandNames: ['Novadent'],
      components: [
        defineComponent('One-piece implant', 'perKit', 1, 74),
        defineComponent('Insertion tool', 'fixed', 1, 45),
      ],
    },
    {
      name: 'Surgical Kit',
      category: 'Kits',
      group: 'kit',
      brandNames: ['Novadent'],
      components: [
        defineComponent('Sterilisation tray', 'perKit', 1, 640),
        defineComponent('Drill', 'perKit', 3, 38),
        defineComponent('Torque wrench', 'fixed', 1, 120),
      ],
    },
    {
      name: 'Intraoral Scanner',
      category: 'Digital',
      group: 'single',
      brandNames: ['Lumiscan'],
      components: [defineComponent('Intraoral Scanner', 'perKit', 1, 12_900)],
    },
    {
      name: 'Collagen Membrane',
      category: 'Biomaterials',
      group: 'single',
      brandNames: ['Ossimed'],
      components: [defineComponent('Collagen Membrane', 'perKit', 1, 64.9)],
    },
    { name: 'Zirconium Block', category: 'Digital', group: 'single', brandNames: ['Novadent', 'Lumiscan'] },
  ];

export async function seedProducts(seeder: Seeder): Promise<void> {
  const brands = await Promise.all(BRAND_NAMES.map((name) => seeder.run('admin', createBrand, { name })));
  for (const { brandNames, components, ...fields } of PRODUCTS) {
    const brandIds = brands.filter((brand) => brandNames.includes(brand.name)).map((brand) => brand.id);
    const { id: productId } = await seeder.run('admin', createProduct, { ...fields, brandIds });
    if (!components) continue;
    for (const brandId of brandIds) await seeder.run('admin', createTemplate, { productId, brandId, components });
  }
}

export async function seedCompany(seeder: Seeder): Promise<void> {
  await seeder.run('admin', updateCompany, {
    name: 'Marmara Dental GmbH',
    address: 'Messeallee 12\n50679 Köln\nDeutschland',
    email: 'sales@marmaradental.example',
    phone: '+49 221 0000100',
    website: 'marmaradental.example',
    legalDetails: 'Amtsgericht Köln HRB 000000\nUSt-IdNr. DE000000000',
    bankDetails: 'IBAN DE00 0000 0000 0000 0000 00',
    terms: {
      tr: 'Teslimat 14 gün içinde yapılır. Ödeme, fatura tarihinden itibaren 30 gün içindedir.',
      en: 'Delivery within 14 days. Payment within 30 days of the invoice date.',
      de: 'Lieferung innerhalb von 14 Tagen. Zahlbar innerhalb von 30 Tagen ab Rechnungsdatum.',
    },
    privacyNotice: {
      tr: 'İletişim bilgilerinizi yalnızca görüşmemizi takip etmek için saklarız.',
      en: 'We store your contact details only to follow up on our conversation.',
      de: 'Wir speichern Ihre Kontaktdaten nur, um an unser Gespräch anzuknüpfen.',
    },
  });
}
