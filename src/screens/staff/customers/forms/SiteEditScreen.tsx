import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  type Customer,
  type CustomerSite,
  type SiteInput,
  useCreateSiteMutation,
  useDeleteSiteMutation,
  useGetCustomerQuery,
  useSetSiteArchivedMutation,
  useUpdateSiteMutation,
} from '../../../../api/api.generated';
import { FormScreen } from '../../../../components/forms/FormScreen';
import { KEEP_EDITS } from '../../../../components/forms/resetOptions';
import { ScreenLoader } from '../../../../components/ScreenLoader';
import { Header } from '../../../../design-system';
import { useCloseWithToast } from '../../../../hooks/useCloseWithToast';
import type { ScreenProps } from '../../../../navigation/routeParams';
import { RemovalActions } from '../RemovalActions';
import { SiteFields } from './SiteFields';
import {
  createSiteFormValues,
  siteFormSchema,
  toSiteInput,
} from './siteFormValues';

const formSchema = z.object({ site: siteFormSchema });

function SiteRemoval({ site }: { site: CustomerSite }): ReactNode {
  const [setSiteArchived] = useSetSiteArchivedMutation();
  const [deleteSite] = useDeleteSiteMutation();
  const { id } = site;
  return (
    <RemovalActions
      noun="site"
      name={site.name}
      isArchived={site.archived}
      isDeletable={!site.hasOrders}
      setArchived={archived =>
        setSiteArchived({ id, archiveInput: { archived } }).unwrap()
      }
      deleteRecord={() => deleteSite({ id }).unwrap()}
    />
  );
}

interface SiteFormProps {
  title: string;
  customer: Customer;
  /** Undefined for a new site. */
  site: CustomerSite | undefined;
}

function SiteForm({ title, customer, site }: SiteFormProps): ReactNode {
  const closeWithToast = useCloseWithToast();
  const [createSite] = useCreateSiteMutation();
  const [updateSite] = useUpdateSiteMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: { site: createSiteFormValues(site) },
    resetOptions: KEEP_EDITS,
  });

  function saveSite(
    siteInput: SiteInput,
    revision?: string,
  ): Promise<Customer> {
    return site
      ? updateSite({ id: site.id, revision, siteInput }).unwrap()
      : createSite({ id: customer.id, siteInput }).unwrap();
  }

  return (
    <FormScreen
      header={<Header title={title} subtitle={customer.name} />}
      form={form}
      revision={site?.revision}
      submitLabel="Save site"
      fieldError={{
        code: 'NAME_TAKEN',
        name: 'site.name',
        message: 'Give each of this customer’s sites its own name.',
      }}
      saveValues={(values, revision) =>
        saveSite(toSiteInput(values.site, customer.name), revision)
      }
      onSaved={() => closeWithToast('Site saved')}
    >
      <FormProvider {...form}>
        <SiteFields />
      </FormProvider>
      {site && <SiteRemoval site={site} />}
    </FormScreen>
  );
}

export function SiteEditScreen({ route }: ScreenProps<'SiteEdit'>): ReactNode {
  const { customerId, siteId } = route.params;
  const navigation = useNavigation();
  const query = useGetCustomerQuery({ id: customerId });
  const site = query.currentData?.sites.find(({ id }) => id === siteId);
  const isDeleted = Boolean(siteId && query.currentData && !site);
  const title = siteId ? 'Edit site' : 'New site';

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return (
    <ScreenLoader title={title} query={query}>
      {customer =>
        !isDeleted && <SiteForm title={title} customer={customer} site={site} />
      }
    </ScreenLoader>
  );
}
