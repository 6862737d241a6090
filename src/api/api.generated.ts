import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: (queryArg) => ({
        url: `/auth/login`,
        method: "POST",
        body: queryArg.loginRequest,
      }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: "POST" }),
    }),
    requestResetCode: build.mutation<
      RequestResetCodeApiResponse,
      RequestResetCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/reset-code`,
        method: "POST",
        body: queryArg.resetCodeRequest,
      }),
    }),
    resetPassword: build.mutation<
      ResetPasswordApiResponse,
      ResetPasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/reset-password`,
        method: "POST",
        body: queryArg.resetPasswordRequest,
      }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation<
      UpdateProfileApiResponse,
      UpdateProfileApiArg
    >({
      query: (queryArg) => ({
        url: `/me`,
        method: "PUT",
        body: queryArg.profileRequest,
      }),
    }),
    changePassword: build.mutation<
      ChangePasswordApiResponse,
      ChangePasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/me/password`,
        method: "PUT",
        body: queryArg.changePasswordRequest,
      }),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          filter: queryArg.filter,
          customerId: queryArg.customerId,
          siteId: queryArg.siteId,
          deliveryDate: queryArg.deliveryDate,
          search: queryArg.search,
        },
      }),
    }),
    placeOrder: build.mutation<PlaceOrderApiResponse, PlaceOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        method: "POST",
        body: queryArg.placeOrderRequest,
      }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateOrder: build.mutation<UpdateOrderApiResponse, UpdateOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.updateOrderRequest,
      }),
    }),
    cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: "POST",
        body: queryArg.cancelOrderRequest,
      }),
    }),
    getCatalogue: build.query<GetCatalogueApiResponse, GetCatalogueApiArg>({
      query: (queryArg) => ({
        url: `/catalogue`,
        params: {
          customerId: queryArg.customerId,
        },
      }),
    }),
    listUsualProducts: build.query<
      ListUsualProductsApiResponse,
      ListUsualProductsApiArg
    >({
      query: (queryArg) => ({
        url: `/catalogue/usuals`,
        params: {
          siteId: queryArg.siteId,
        },
      }),
    }),
    getProductInformation: build.query<
      GetProductInformationApiResponse,
      GetProductInformationApiArg
    >({
      query: (queryArg) => ({
        url: `/catalogue/products/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getOrderingTerms: build.query<
      GetOrderingTermsApiResponse,
      GetOrderingTermsApiArg
    >({
      query: (queryArg) => ({
        url: `/ordering-terms`,
        params: {
          siteId: queryArg.siteId,
        },
      }),
    }),
    getDeliverySchedule: build.query<
      GetDeliveryScheduleApiResponse,
      GetDeliveryScheduleApiArg
    >({
      query: () => ({ url: `/delivery-schedule` }),
    }),
    updateWeeklyPattern: build.mutation<
      UpdateWeeklyPatternApiResponse,
      UpdateWeeklyPatternApiArg
    >({
      query: (queryArg) => ({
        url: `/delivery-schedule/pattern`,
        method: "PUT",
        body: queryArg.weeklyPatternInput,
        params: {
          revision: queryArg.revision,
        },
      }),
    }),
    openDeliveryDate: build.mutation<
      OpenDeliveryDateApiResponse,
      OpenDeliveryDateApiArg
    >({
      query: (queryArg) => ({
        url: `/delivery-schedule/dates/${encodeURIComponent(String(queryArg.date))}/open`,
        method: "POST",
        body: queryArg.cutoffRule,
      }),
    }),
    closeDeliveryDate: build.mutation<
      CloseDeliveryDateApiResponse,
      CloseDeliveryDateApiArg
    >({
      query: (queryArg) => ({
        url: `/delivery-schedule/dates/${encodeURIComponent(String(queryArg.date))}/close`,
        method: "POST",
      }),
    }),
    listUndeliveredOrders: build.query<
      ListUndeliveredOrdersApiResponse,
      ListUndeliveredOrdersApiArg
    >({
      query: (queryArg) => ({
        url: `/delivery-schedule/dates/${encodeURIComponent(String(queryArg.date))}/orders`,
      }),
    }),
    moveDateOrders: build.mutation<
      MoveDateOrdersApiResponse,
      MoveDateOrdersApiArg
    >({
      query: (queryArg) => ({
        url: `/delivery-schedule/dates/${encodeURIComponent(String(queryArg.date))}/orders/move`,
        method: "POST",
        body: queryArg.moveOrdersInput,
      }),
    }),
    cancelDateOrders: build.mutation<
      CancelDateOrdersApiResponse,
      CancelDateOrdersApiArg
    >({
      query: (queryArg) => ({
        url: `/delivery-schedule/dates/${encodeURIComponent(String(queryArg.date))}/orders/cancel`,
        method: "POST",
        body: queryArg.cancelOrdersInput,
      }),
    }),
    listCategories: build.query<
      ListCategoriesApiResponse,
      ListCategoriesApiArg
    >({
      query: () => ({ url: `/categories` }),
    }),
    createCategory: build.mutation<
      CreateCategoryApiResponse,
      CreateCategoryApiArg
    >({
      query: (queryArg) => ({
        url: `/categories`,
        method: "POST",
        body: queryArg.categoryRequest,
      }),
    }),
    reorderCategories: build.mutation<
      ReorderCategoriesApiResponse,
      ReorderCategoriesApiArg
    >({
      query: (queryArg) => ({
        url: `/categories/order`,
        method: "PUT",
        body: queryArg.reorderCategoriesRequest,
      }),
    }),
    updateCategory: build.mutation<
      UpdateCategoryApiResponse,
      UpdateCategoryApiArg
    >({
      query: (queryArg) => ({
        url: `/categories/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.categoryRequest,
        params: {
          revision: queryArg.revision,
        },
      }),
    }),
    deleteCategory: build.mutation<
      DeleteCategoryApiResponse,
      DeleteCategoryApiArg
    >({
      query: (queryArg) => ({
        url: `/categories/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    getCreditableInvoice: build.query<
      GetCreditableInvoiceApiResponse,
      GetCreditableInvoiceApiArg
    >({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/creditable-invoice`,
      }),
    }),
    createProblemReport: build.mutation<
      CreateProblemReportApiResponse,
      CreateProblemReportApiArg
    >({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/problem-reports`,
        method: "POST",
        body: queryArg.problemReportRequest,
      }),
    }),
    listProblemReports: build.query<
      ListProblemReportsApiResponse,
      ListProblemReportsApiArg
    >({
      query: (queryArg) => ({
        url: `/problem-reports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          filter: queryArg.filter,
          orderId: queryArg.orderId,
        },
      }),
    }),
    countOpenProblemReports: build.query<
      CountOpenProblemReportsApiResponse,
      CountOpenProblemReportsApiArg
    >({
      query: () => ({ url: `/problem-reports/open-count` }),
    }),
    getProblemReport: build.query<
      GetProblemReportApiResponse,
      GetProblemReportApiArg
    >({
      query: (queryArg) => ({
        url: `/problem-reports/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    acceptProblemReport: build.mutation<
      AcceptProblemReportApiResponse,
      AcceptProblemReportApiArg
    >({
      query: (queryArg) => ({
        url: `/problem-reports/${encodeURIComponent(String(queryArg.id))}/accept`,
        method: "POST",
        body: queryArg.acceptReportRequest,
      }),
    }),
    declineProblemReport: build.mutation<
      DeclineProblemReportApiResponse,
      DeclineProblemReportApiArg
    >({
      query: (queryArg) => ({
        url: `/problem-reports/${encodeURIComponent(String(queryArg.id))}/decline`,
        method: "POST",
        body: queryArg.declineReportRequest,
      }),
    }),
    listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>({
      query: (queryArg) => ({
        url: `/documents`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          kind: queryArg.kind,
          customerId: queryArg.customerId,
          siteId: queryArg.siteId,
          search: queryArg.search,
        },
      }),
    }),
    downloadDocument: build.query<
      DownloadDocumentApiResponse,
      DownloadDocumentApiArg
    >({
      query: (queryArg) => ({
        url: `/documents/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>({
      query: (queryArg) => ({
        url: `/customers`,
        params: {
          filter: queryArg.filter,
        },
      }),
    }),
    createCustomer: build.mutation<
      CreateCustomerApiResponse,
      CreateCustomerApiArg
    >({
      query: (queryArg) => ({
        url: `/customers`,
        method: "POST",
        body: queryArg.newCustomerInput,
      }),
    }),
    getCustomer: build.query<GetCustomerApiResponse, GetCustomerApiArg>({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateCustomer: build.mutation<
      UpdateCustomerApiResponse,
      UpdateCustomerApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.customerInput,
        params: {
          revision: queryArg.revision,
        },
      }),
    }),
    deleteCustomer: build.mutation<
      DeleteCustomerApiResponse,
      DeleteCustomerApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    updateTradingTerms: build.mutation<
      UpdateTradingTermsApiResponse,
      UpdateTradingTermsApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}/trading-terms`,
        method: "PUT",
        body: queryArg.tradingTermsInput,
        params: {
          revision: queryArg.revision,
        },
      }),
    }),
    setCustomerArchived: build.mutation<
      SetCustomerArchivedApiResponse,
      SetCustomerArchivedApiArg
    >({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}/archived`,
        method: "PUT",
        body: queryArg.archiveInput,
      }),
    }),
    createSite: build.mutation<CreateSiteApiResponse, CreateSiteApiArg>({
      query: (queryArg) => ({
        url: `/customers/${encodeURIComponent(String(queryArg.id))}/sites`,
        method: "POST",
        body: queryArg.siteInput,
      }),
    }),
    updateSite: build.mutation<UpdateSiteApiResponse, UpdateSiteApiArg>({
      query: (queryArg) => ({
        url: `/sites/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.siteInput,
        params: {
          revision: queryArg.revision,
        },
      }),
    }),
    deleteSite: build.mutation<DeleteSiteApiResponse, DeleteSiteApiArg>({
      query: (queryArg) => ({
        url: `/sites/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    setSiteArchived: build.mutation<
      SetSiteArchivedApiResponse,
      SetSiteArchivedApiArg
    >({
      query: (queryArg) => ({
        url: `/sites/${encodeURIComponent(String(queryArg.id))}/archived`,
        method: "PUT",
        body: queryArg.archiveInput,
      }),
    }),
    listStandingOrders: build.query<
      ListStandingOrdersApiResponse,
      ListStandingOrdersApiArg
    >({
      query: (queryArg) => ({
        url: `/standing-orders`,
        params: {
          siteId: queryArg.siteId,
        },
      }),
    }),
    createStandingOrder: build.mutation<
      CreateStandingOrderApiResponse,
      CreateStandingOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/standing-orders`,
        method: "POST",
        body: queryArg.createStandingOrderRequest,
      }),
    }),
    updateStandingOrder: build.mutation<
      UpdateStandingOrderApiResponse,
      UpdateStandingOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/standing-orders/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.updateStandingOrderRequest,
      }),
    }),
    endStandingOrder: build.mutation<
      EndStandingOrderApiResponse,
      EndStandingOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/standing-orders/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    pauseStandingOrder: build.mutation<
      PauseStandingOrderApiResponse,
      PauseStandingOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/standing-orders/${encodeURIComponent(String(queryArg.id))}/pause`,
        method: "PUT",
        body: queryArg.pauseRequest,
      }),
    }),
    resumeStandingOrder: build.mutation<
      ResumeStandingOrderApiResponse,
      ResumeStandingOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/standing-orders/${encodeURIComponent(String(queryArg.id))}/pause`,
        method: "DELETE",
      }),
    }),
    getNoticePreferences: build.query<
      GetNoticePreferencesApiResponse,
      GetNoticePreferencesApiArg
    >({
      query: () => ({ url: `/notice-preferences` }),
    }),
    setNoticePreference: build.mutation<
      SetNoticePreferenceApiResponse,
      SetNoticePreferenceApiArg
    >({
      query: (queryArg) => ({
        url: `/notice-preferences`,
        method: "POST",
        body: queryArg.noticePreferenceRequest,
      }),
    }),
    getDayView: build.query<GetDayViewApiResponse, GetDayViewApiArg>({
      query: (queryArg) => ({
        url: `/day-view`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    listDayOrders: build.query<ListDayOrdersApiResponse, ListDayOrdersApiArg>({
      query: (queryArg) => ({
        url: `/day-view/orders`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    getDayProduct: build.query<GetDayProductApiResponse, GetDayProductApiArg>({
      query: (queryArg) => ({
        url: `/day-view/products/${encodeURIComponent(String(queryArg.id))}`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    getPickList: build.query<GetPickListApiResponse, GetPickListApiArg>({
      query: (queryArg) => ({
        url: `/day-view/pick-list`,
        params: {
          date: queryArg.date,
          groupBy: queryArg.groupBy,
        },
      }),
    }),
    listTodayRuns: build.query<ListTodayRunsApiResponse, ListTodayRunsApiArg>({
      query: () => ({ url: `/runs/today` }),
    }),
    completeStop: build.mutation<CompleteStopApiResponse, CompleteStopApiArg>({
      query: (queryArg) => ({
        url: `/stops/${encodeURIComponent(String(queryArg.id))}/complete`,
        method: "POST",
        body: queryArg.completeStopRequest,
      }),
    }),
    skipStop: build.mutation<SkipStopApiResponse, SkipStopApiArg>({
      query: (queryArg) => ({
        url: `/stops/${encodeURIComponent(String(queryArg.id))}/skip`,
        method: "POST",
        body: queryArg.skipStopRequest,
      }),
    }),
    listDeliveryConflicts: build.query<
      ListDeliveryConflictsApiResponse,
      ListDeliveryConflictsApiArg
    >({
      query: () => ({ url: `/delivery-conflicts` }),
    }),
    settleDeliveryConflict: build.mutation<
      SettleDeliveryConflictApiResponse,
      SettleDeliveryConflictApiArg
    >({
      query: (queryArg) => ({
        url: `/delivery-conflicts/${encodeURIComponent(String(queryArg.id))}/settle`,
        method: "POST",
        body: queryArg.settleConflictRequest,
      }),
    }),
    getRunPlan: build.query<GetRunPlanApiResponse, GetRunPlanApiArg>({
      query: (queryArg) => ({
        url: `/runs`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    createRun: build.mutation<CreateRunApiResponse, CreateRunApiArg>({
      query: (queryArg) => ({
        url: `/runs`,
        method: "POST",
        body: queryArg.createRunRequest,
      }),
    }),
    copyPreviousRuns: build.mutation<
      CopyPreviousRunsApiResponse,
      CopyPreviousRunsApiArg
    >({
      query: (queryArg) => ({
        url: `/runs/copy`,
        method: "POST",
        body: queryArg.copyRunsRequest,
      }),
    }),
    updateRun: build.mutation<UpdateRunApiResponse, UpdateRunApiArg>({
      query: (queryArg) => ({
        url: `/runs/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.updateRunRequest,
        params: {
          revision: queryArg.revision,
        },
      }),
    }),
    deleteRun: build.mutation<DeleteRunApiResponse, DeleteRunApiArg>({
      query: (queryArg) => ({
        url: `/runs/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    downloadRunDeliveryNotes: build.query<
      DownloadRunDeliveryNotesApiResponse,
      DownloadRunDeliveryNotesApiArg
    >({
      query: (queryArg) => ({
        url: `/runs/${encodeURIComponent(String(queryArg.id))}/delivery-notes`,
      }),
    }),
    startRun: build.mutation<StartRunApiResponse, StartRunApiArg>({
      query: (queryArg) => ({
        url: `/runs/${encodeURIComponent(String(queryArg.id))}/start`,
        method: "POST",
        body: queryArg.startRunRequest,
      }),
    }),
    addStops: build.mutation<AddStopsApiResponse, AddStopsApiArg>({
      query: (queryArg) => ({
        url: `/runs/${encodeURIComponent(String(queryArg.id))}/stops`,
        method: "POST",
        body: queryArg.addStopsRequest,
      }),
    }),
    reorderStops: build.mutation<ReorderStopsApiResponse, ReorderStopsApiArg>({
      query: (queryArg) => ({
        url: `/runs/${encodeURIComponent(String(queryArg.id))}/sequence`,
        method: "PUT",
        body: queryArg.reorderStopsRequest,
      }),
    }),
    moveStop: build.mutation<MoveStopApiResponse, MoveStopApiArg>({
      query: (queryArg) => ({
        url: `/stops/${encodeURIComponent(String(queryArg.id))}/move`,
        method: "POST",
        body: queryArg.moveStopRequest,
      }),
    }),
    removeStop: build.mutation<RemoveStopApiResponse, RemoveStopApiArg>({
      query: (queryArg) => ({
        url: `/stops/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    checkLiveness: build.query<CheckLivenessApiResponse, CheckLivenessApiArg>({
      query: () => ({ url: `/health/live` }),
    }),
    checkReadiness: build.query<
      CheckReadinessApiResponse,
      CheckReadinessApiArg
    >({
      query: () => ({ url: `/health/ready` }),
    }),
    uploadImportFile: build.mutation<
      UploadImportFileApiResponse,
      UploadImportFileApiArg
    >({
      query: (queryArg) => ({
        url: `/imports`,
        method: "POST",
        body: queryArg.importUpload,
      }),
    }),
    previewImport: build.mutation<
      PreviewImportApiResponse,
      PreviewImportApiArg
    >({
      query: (queryArg) => ({
        url: `/imports/${encodeURIComponent(String(queryArg.id))}/preview`,
        method: "POST",
        body: queryArg.importMapping,
      }),
    }),
    applyImport: build.mutation<ApplyImportApiResponse, ApplyImportApiArg>({
      query: (queryArg) => ({
        url: `/imports/${encodeURIComponent(String(queryArg.id))}/apply`,
        method: "POST",
        body: queryArg.importMapping,
      }),
    }),
    exportPriceList: build.query<
      ExportPriceListApiResponse,
      ExportPriceListApiArg
    >({
      query: (queryArg) => ({
        url: `/price-lists/${encodeURIComponent(String(queryArg.id))}/export`,
      }),
    }),
    createInvitation: build.mutation<
      CreateInvitationApiResponse,
      CreateInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/invitations`,
        method: "POST",
        body: queryArg.invitationRequest,
      }),
    }),
    resendInvitation: build.mutation<
      ResendInvitationApiResponse,
      ResendInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/invitations/${encodeURIComponent(String(queryArg.id))}/resend`,
        method: "POST",
      }),
    }),
    revokeInvitation: build.mutation<
      RevokeInvitationApiResponse,
      RevokeInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/invitations/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    previewInvitation: build.mutation<
      PreviewInvitationApiResponse,
      PreviewInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/preview-invitation`,
        method: "POST",
        body: queryArg.previewInvitationRequest,
      }),
    }),
    acceptInvitation: build.mutation<
      AcceptInvitationApiResponse,
      AcceptInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/accept-invitation`,
        method: "POST",
        body: queryArg.acceptInvitationRequest,
      }),
    }),
    addMembership: build.mutation<
      AddMembershipApiResponse,
      AddMembershipApiArg
    >({
      query: (queryArg) => ({
        url: `/me/memberships`,
        method: "POST",
        body: queryArg.addMembershipRequest,
      }),
    }),
    listOffers: build.query<ListOffersApiResponse, ListOffersApiArg>({
      query: (queryArg) => ({
        url: `/offers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
          search: queryArg.search,
        },
      }),
    }),
    createOffer: build.mutation<CreateOfferApiResponse, CreateOfferApiArg>({
      query: (queryArg) => ({
        url: `/offers`,
        method: "POST",
        body: queryArg.createOfferRequest,
      }),
    }),
    getOffer: build.query<GetOfferApiResponse, GetOfferApiArg>({
      query: (queryArg) => ({
        url: `/offers/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateOffer: build.mutation<UpdateOfferApiResponse, UpdateOfferApiArg>({
      query: (queryArg) => ({
        url: `/offers/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.offerRequest,
        params: {
          revision: queryArg.revision,
        },
      }),
    }),
    deleteOffer: build.mutation<DeleteOfferApiResponse, DeleteOfferApiArg>({
      query: (queryArg) => ({
        url: `/offers/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
      query: () => ({ url: `/products` }),
    }),
    createProduct: build.mutation<
      CreateProductApiResponse,
      CreateProductApiArg
    >({
      query: (queryArg) => ({
        url: `/products`,
        method: "POST",
        body: queryArg.productRequest,
      }),
    }),
    getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateProduct: build.mutation<
      UpdateProductApiResponse,
      UpdateProductApiArg
    >({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.productRequest,
        params: {
          revision: queryArg.revision,
        },
      }),
    }),
    listCustomerPrices: build.query<
      ListCustomerPricesApiResponse,
      ListCustomerPricesApiArg
    >({
      query: (queryArg) => ({
        url: `/products/${encodeURIComponent(String(queryArg.id))}/customer-prices`,
      }),
    }),
    getProductPhoto: build.query<
      GetProductPhotoApiResponse,
      GetProductPhotoApiArg
    >({
      query: (queryArg) => ({
        url: `/product-photos`,
        params: {
          storagePath: queryArg.storagePath,
        },
      }),
    }),
    listPriceLists: build.query<
      ListPriceListsApiResponse,
      ListPriceListsApiArg
    >({
      query: () => ({ url: `/price-lists` }),
    }),
    createPriceList: build.mutation<
      CreatePriceListApiResponse,
      CreatePriceListApiArg
    >({
      query: (queryArg) => ({
        url: `/price-lists`,
        method: "POST",
        body: queryArg.createPriceListRequest,
      }),
    }),
    getPriceList: build.query<GetPriceListApiResponse, GetPriceListApiArg>({
      query: (queryArg) => ({
        url: `/price-lists/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    renamePriceList: build.mutation<
      RenamePriceListApiResponse,
      RenamePriceListApiArg
    >({
      query: (queryArg) => ({
        url: `/price-lists/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.renamePriceListRequest,
      }),
    }),
    deletePriceList: build.mutation<
      DeletePriceListApiResponse,
      DeletePriceListApiArg
    >({
      query: (queryArg) => ({
        url: `/price-lists/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    updatePrices: build.mutation<UpdatePricesApiResponse, UpdatePricesApiArg>({
      query: (queryArg) => ({
        url: `/price-lists/${encodeURIComponent(String(queryArg.id))}/prices`,
        method: "POST",
        body: queryArg.updatePricesRequest,
      }),
    }),
    assignPriceListCustomers: build.mutation<
      AssignPriceListCustomersApiResponse,
      AssignPriceListCustomersApiArg
    >({
      query: (queryArg) => ({
        url: `/price-lists/${encodeURIComponent(String(queryArg.id))}/customers`,
        method: "POST",
        body: queryArg.assignCustomersRequest,
      }),
    }),
    getPrivacyPolicy: build.query<
      GetPrivacyPolicyApiResponse,
      GetPrivacyPolicyApiArg
    >({
      query: () => ({ url: `/privacy` }),
    }),
    getOperatorContact: build.query<
      GetOperatorContactApiResponse,
      GetOperatorContactApiArg
    >({
      query: () => ({ url: `/privacy/contact` }),
    }),
    getSalesReport: build.query<
      GetSalesReportApiResponse,
      GetSalesReportApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/sales`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
        },
      }),
    }),
    exportXeroFile: build.query<
      ExportXeroFileApiResponse,
      ExportXeroFileApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/xero`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          accountCode: queryArg.accountCode,
          fileNumber: queryArg.fileNumber,
        },
      }),
    }),
    saveOrderReview: build.mutation<
      SaveOrderReviewApiResponse,
      SaveOrderReviewApiArg
    >({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/review`,
        method: "PUT",
        body: queryArg.reviewOrderRequest,
      }),
    }),
    approveOrder: build.mutation<ApproveOrderApiResponse, ApproveOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/approve`,
        method: "POST",
        body: queryArg.reviewOrderRequest,
      }),
    }),
    reopenOrder: build.mutation<ReopenOrderApiResponse, ReopenOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/reopen`,
        method: "POST",
        body: queryArg.reopenOrderRequest,
      }),
    }),
    getReviewQueue: build.query<
      GetReviewQueueApiResponse,
      GetReviewQueueApiArg
    >({
      query: () => ({ url: `/review-queue` }),
    }),
    approveReadyOrders: build.mutation<
      ApproveReadyOrdersApiResponse,
      ApproveReadyOrdersApiArg
    >({
      query: (queryArg) => ({
        url: `/review-queue/approve`,
        method: "POST",
        body: queryArg.bulkApprovalRequest,
      }),
    }),
    saveProductWeights: build.mutation<
      SaveProductWeightsApiResponse,
      SaveProductWeightsApiArg
    >({
      query: (queryArg) => ({
        url: `/review-queue/weights`,
        method: "POST",
        body: queryArg.productWeightsRequest,
      }),
    }),
    getBusinessDetails: build.query<
      GetBusinessDetailsApiResponse,
      GetBusinessDetailsApiArg
    >({
      query: () => ({ url: `/supplier` }),
    }),
    updateBusinessDetails: build.mutation<
      UpdateBusinessDetailsApiResponse,
      UpdateBusinessDetailsApiArg
    >({
      query: (queryArg) => ({
        url: `/supplier`,
        method: "PUT",
        body: queryArg.businessDetailsInput,
        params: {
          revision: queryArg.revision,
        },
      }),
    }),
    getSetupStatus: build.query<
      GetSetupStatusApiResponse,
      GetSetupStatusApiArg
    >({
      query: () => ({ url: `/supplier/setup` }),
    }),
    listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
      query: () => ({ url: `/users` }),
    }),
    updateMembership: build.mutation<
      UpdateMembershipApiResponse,
      UpdateMembershipApiArg
    >({
      query: (queryArg) => ({
        url: `/memberships/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.membershipRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type LogInApiResponse = /** status 200 Success */ LoginResponse;
export type LogInApiArg = {
  loginRequest: LoginRequest;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type RequestResetCodeApiResponse = unknown;
export type RequestResetCodeApiArg = {
  resetCodeRequest: ResetCodeRequest;
};
export type ResetPasswordApiResponse = unknown;
export type ResetPasswordApiArg = {
  resetPasswordRequest: ResetPasswordRequest;
};
export type GetProfileApiResponse = /** status 200 Success */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Success */ Profile;
export type UpdateProfileApiArg = {
  profileRequest: ProfileRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type ListOrdersApiResponse = /** status 200 Success */ OrderPage;
export type ListOrdersApiArg = {
  cursor?: string;
  limit?: number;
  filter?: "all" | "upcoming" | "open" | "delivered" | "cancelled";
  customerId?: string;
  siteId?: string;
  deliveryDate?: string;
  /** Part of an order number, PO reference or product name */
  search?: string;
};
export type PlaceOrderApiResponse = /** status 200 Success */ Order;
export type PlaceOrderApiArg = {
  placeOrderRequest: PlaceOrderRequest;
};
export type GetOrderApiResponse = /** status 200 Success */ Order;
export type GetOrderApiArg = {
  id: string;
};
export type UpdateOrderApiResponse = /** status 200 Success */ Order;
export type UpdateOrderApiArg = {
  id: string;
  updateOrderRequest: UpdateOrderRequest;
};
export type CancelOrderApiResponse = /** status 200 Success */ Order;
export type CancelOrderApiArg = {
  id: string;
  cancelOrderRequest: CancelOrderRequest;
};
export type GetCatalogueApiResponse = /** status 200 Success */ Catalogue;
export type GetCatalogueApiArg = {
  /** Required for staff */
  customerId?: string;
};
export type ListUsualProductsApiResponse =
  /** status 200 Success */ UsualProductList;
export type ListUsualProductsApiArg = {
  siteId: string;
};
export type GetProductInformationApiResponse =
  /** status 200 Success */ ProductInformation;
export type GetProductInformationApiArg = {
  id: string;
};
export type GetOrderingTermsApiResponse =
  /** status 200 Success */ OrderingTerms;
export type GetOrderingTermsApiArg = {
  siteId: string;
};
export type GetDeliveryScheduleApiResponse =
  /** status 200 Success */ DeliverySchedule;
export type GetDeliveryScheduleApiArg = void;
export type UpdateWeeklyPatternApiResponse =
  /** status 200 Success */ PatternUpdate;
export type UpdateWeeklyPatternApiArg = {
  /** The revision that the edit started from. Without it, the save is unconditional. */
  revision?: string;
  weeklyPatternInput: WeeklyPatternInput;
};
export type OpenDeliveryDateApiResponse = unknown;
export type OpenDeliveryDateApiArg = {
  date: string;
  cutoffRule: CutoffRule;
};
export type CloseDeliveryDateApiResponse = unknown;
export type CloseDeliveryDateApiArg = {
  date: string;
};
export type ListUndeliveredOrdersApiResponse =
  /** status 200 Success */ UndeliveredOrderList;
export type ListUndeliveredOrdersApiArg = {
  date: string;
};
export type MoveDateOrdersApiResponse = unknown;
export type MoveDateOrdersApiArg = {
  date: string;
  moveOrdersInput: MoveOrdersInput;
};
export type CancelDateOrdersApiResponse = unknown;
export type CancelDateOrdersApiArg = {
  date: string;
  cancelOrdersInput: CancelOrdersInput;
};
export type ListCategoriesApiResponse =
  /** status 200 Success */ CategoryCollection;
export type ListCategoriesApiArg = void;
export type CreateCategoryApiResponse = /** status 200 Success */ Category;
export type CreateCategoryApiArg = {
  categoryRequest: CategoryRequest;
};
export type ReorderCategoriesApiResponse =
  /** status 200 Success */ CategoryCollection;
export type ReorderCategoriesApiArg = {
  reorderCategoriesRequest: ReorderCategoriesRequest;
};
export type UpdateCategoryApiResponse = /** status 200 Success */ Category;
export type UpdateCategoryApiArg = {
  id: string;
  /** The revision that the edit started from. Without it, the save is unconditional. */
  revision?: string;
  categoryRequest: CategoryRequest;
};
export type DeleteCategoryApiResponse = unknown;
export type DeleteCategoryApiArg = {
  id: string;
};
export type GetCreditableInvoiceApiResponse =
  /** status 200 Success */ CreditableInvoice;
export type GetCreditableInvoiceApiArg = {
  id: string;
};
export type CreateProblemReportApiResponse =
  /** status 200 Success */ ProblemReport;
export type CreateProblemReportApiArg = {
  id: string;
  problemReportRequest: ProblemReportRequest;
};
export type ListProblemReportsApiResponse =
  /** status 200 Success */ ProblemReportPage;
export type ListProblemReportsApiArg = {
  cursor?: string;
  limit?: number;
  /** The open filter lists the oldest first; the others, the latest */
  filter?: "all" | "open" | "resolved";
  orderId?: string;
};
export type CountOpenProblemReportsApiResponse =
  /** status 200 Success */ ProblemReportCount;
export type CountOpenProblemReportsApiArg = void;
export type GetProblemReportApiResponse =
  /** status 200 Success */ ProblemReport;
export type GetProblemReportApiArg = {
  id: string;
};
export type AcceptProblemReportApiResponse =
  /** status 200 Success */ ProblemReport;
export type AcceptProblemReportApiArg = {
  id: string;
  acceptReportRequest: AcceptReportRequest;
};
export type DeclineProblemReportApiResponse =
  /** status 200 Success */ ProblemReport;
export type DeclineProblemReportApiArg = {
  id: string;
  declineReportRequest: DeclineReportRequest;
};
export type ListDocumentsApiResponse = /** status 200 Success */ DocumentPage;
export type ListDocumentsApiArg = {
  cursor?: string;
  limit?: number;
  kind?: "delivery_note" | "invoice" | "credit_note";
  customerId?: string;
  siteId?: string;
  /** Part of a document reference, order number or PO reference */
  search?: string;
};
export type DownloadDocumentApiResponse = /** status 200 Success */ Blob;
export type DownloadDocumentApiArg = {
  id: string;
};
export type ListCustomersApiResponse = /** status 200 Success */ CustomerList;
export type ListCustomersApiArg = {
  /** "all" includes archived customers */
  filter?: "active" | "all";
};
export type CreateCustomerApiResponse = /** status 200 Success */ Customer;
export type CreateCustomerApiArg = {
  newCustomerInput: NewCustomerInput;
};
export type GetCustomerApiResponse = /** status 200 Success */ Customer;
export type GetCustomerApiArg = {
  id: string;
};
export type UpdateCustomerApiResponse = /** status 200 Success */ Customer;
export type UpdateCustomerApiArg = {
  id: string;
  /** The revision that the edit started from. Without it, the save is unconditional. */
  revision?: string;
  customerInput: CustomerInput;
};
export type DeleteCustomerApiResponse = unknown;
export type DeleteCustomerApiArg = {
  id: string;
};
export type UpdateTradingTermsApiResponse = /** status 200 Success */ Customer;
export type UpdateTradingTermsApiArg = {
  id: string;
  /** The revision that the edit started from. Without it, the save is unconditional. */
  revision?: string;
  tradingTermsInput: TradingTermsInput;
};
export type SetCustomerArchivedApiResponse = /** status 200 Success */ Customer;
export type SetCustomerArchivedApiArg = {
  id: string;
  archiveInput: ArchiveInput;
};
export type CreateSiteApiResponse = /** status 200 Success */ Customer;
export type CreateSiteApiArg = {
  id: string;
  siteInput: SiteInput;
};
export type UpdateSiteApiResponse = /** status 200 Success */ Customer;
export type UpdateSiteApiArg = {
  id: string;
  /** The revision that the edit started from. Without it, the save is unconditional. */
  revision?: string;
  siteInput: SiteInput;
};
export type DeleteSiteApiResponse = unknown;
export type DeleteSiteApiArg = {
  id: string;
};
export type SetSiteArchivedApiResponse = /** status 200 Success */ Customer;
export type SetSiteArchivedApiArg = {
  id: string;
  archiveInput: ArchiveInput;
};
export type ListStandingOrdersApiResponse =
  /** status 200 Success */ StandingOrderList;
export type ListStandingOrdersApiArg = {
  siteId: string;
};
export type CreateStandingOrderApiResponse =
  /** status 200 Success */ StandingOrder;
export type CreateStandingOrderApiArg = {
  createStandingOrderRequest: CreateStandingOrderRequest;
};
export type UpdateStandingOrderApiResponse =
  /** status 200 Success */ StandingOrder;
export type UpdateStandingOrderApiArg = {
  id: string;
  updateStandingOrderRequest: UpdateStandingOrderRequest;
};
export type EndStandingOrderApiResponse = unknown;
export type EndStandingOrderApiArg = {
  id: string;
};
export type PauseStandingOrderApiResponse =
  /** status 200 Success */ StandingOrder;
export type PauseStandingOrderApiArg = {
  id: string;
  pauseRequest: PauseRequest;
};
export type ResumeStandingOrderApiResponse =
  /** status 200 Success */ StandingOrder;
export type ResumeStandingOrderApiArg = {
  id: string;
};
export type GetNoticePreferencesApiResponse =
  /** status 200 Success */ NoticePreferences;
export type GetNoticePreferencesApiArg = void;
export type SetNoticePreferenceApiResponse = unknown;
export type SetNoticePreferenceApiArg = {
  noticePreferenceRequest: NoticePreferenceRequest;
};
export type GetDayViewApiResponse = /** status 200 Success */ DayView;
export type GetDayViewApiArg = {
  date: string;
};
export type ListDayOrdersApiResponse = /** status 200 Success */ DayOrderList;
export type ListDayOrdersApiArg = {
  date: string;
};
export type GetDayProductApiResponse = /** status 200 Success */ DayProduct;
export type GetDayProductApiArg = {
  id: string;
  date: string;
};
export type GetPickListApiResponse = /** status 200 Success */ Blob;
export type GetPickListApiArg = {
  date: string;
  groupBy: "product" | "customer";
};
export type ListTodayRunsApiResponse = /** status 200 Success */ DriverRunList;
export type ListTodayRunsApiArg = void;
export type CompleteStopApiResponse =
  /** status 200 Success */ DeliveryReportResult;
export type CompleteStopApiArg = {
  id: string;
  completeStopRequest: CompleteStopRequest;
};
export type SkipStopApiResponse =
  /** status 200 Success */ DeliveryReportResult;
export type SkipStopApiArg = {
  id: string;
  skipStopRequest: SkipStopRequest;
};
export type ListDeliveryConflictsApiResponse =
  /** status 200 Success */ DeliveryConflictList;
export type ListDeliveryConflictsApiArg = void;
export type SettleDeliveryConflictApiResponse = unknown;
export type SettleDeliveryConflictApiArg = {
  id: string;
  settleConflictRequest: SettleConflictRequest;
};
export type GetRunPlanApiResponse = /** status 200 Success */ RunPlan;
export type GetRunPlanApiArg = {
  date: string;
};
export type CreateRunApiResponse = /** status 200 Success */ Run;
export type CreateRunApiArg = {
  createRunRequest: CreateRunRequest;
};
export type CopyPreviousRunsApiResponse = /** status 200 Success */ RunPlan;
export type CopyPreviousRunsApiArg = {
  copyRunsRequest: CopyRunsRequest;
};
export type UpdateRunApiResponse = /** status 200 Success */ Run;
export type UpdateRunApiArg = {
  id: string;
  /** The revision that the edit started from. Without it, the save is unconditional. */
  revision?: string;
  updateRunRequest: UpdateRunRequest;
};
export type DeleteRunApiResponse = unknown;
export type DeleteRunApiArg = {
  id: string;
};
export type DownloadRunDeliveryNotesApiResponse =
  /** status 200 Success */ Blob;
export type DownloadRunDeliveryNotesApiArg = {
  id: string;
};
export type StartRunApiResponse = unknown;
export type StartRunApiArg = {
  id: string;
  startRunRequest: StartRunRequest;
};
export type AddStopsApiResponse = /** status 200 Success */ Run;
export type AddStopsApiArg = {
  id: string;
  addStopsRequest: AddStopsRequest;
};
export type ReorderStopsApiResponse = /** status 200 Success */ Run;
export type ReorderStopsApiArg = {
  id: string;
  reorderStopsRequest: ReorderStopsRequest;
};
export type MoveStopApiResponse = /** status 200 Success */ Run;
export type MoveStopApiArg = {
  id: string;
  moveStopRequest: MoveStopRequest;
};
export type RemoveStopApiResponse = unknown;
export type RemoveStopApiArg = {
  id: string;
};
export type CheckLivenessApiResponse = unknown;
export type CheckLivenessApiArg = void;
export type CheckReadinessApiResponse = unknown;
export type CheckReadinessApiArg = void;
export type UploadImportFileApiResponse = /** status 200 Success */ ImportFile;
export type UploadImportFileApiArg = {
  importUpload: ImportUpload;
};
export type PreviewImportApiResponse = /** status 200 Success */ ImportReport;
export type PreviewImportApiArg = {
  id: string;
  importMapping: ImportMapping;
};
export type ApplyImportApiResponse = /** status 200 Success */ ImportReport;
export type ApplyImportApiArg = {
  id: string;
  importMapping: ImportMapping;
};
export type ExportPriceListApiResponse = /** status 200 Success */ Blob;
export type ExportPriceListApiArg = {
  id: string;
};
export type CreateInvitationApiResponse = unknown;
export type CreateInvitationApiArg = {
  invitationRequest: InvitationRequest;
};
export type ResendInvitationApiResponse = unknown;
export type ResendInvitationApiArg = {
  id: string;
};
export type RevokeInvitationApiResponse = unknown;
export type RevokeInvitationApiArg = {
  id: string;
};
export type PreviewInvitationApiResponse =
  /** status 200 Success */ InvitationPreview;
export type PreviewInvitationApiArg = {
  previewInvitationRequest: PreviewInvitationRequest;
};
export type AcceptInvitationApiResponse =
  /** status 200 Success */ LoginResponse;
export type AcceptInvitationApiArg = {
  acceptInvitationRequest: AcceptInvitationRequest;
};
export type AddMembershipApiResponse = /** status 200 Success */ Profile;
export type AddMembershipApiArg = {
  addMembershipRequest: AddMembershipRequest;
};
export type ListOffersApiResponse = /** status 200 Success */ OfferPage;
export type ListOffersApiArg = {
  cursor?: string;
  limit?: number;
  status?: "current" | "upcoming" | "ended";
  search?: string;
};
export type CreateOfferApiResponse = /** status 200 Success */ Offer;
export type CreateOfferApiArg = {
  createOfferRequest: CreateOfferRequest;
};
export type GetOfferApiResponse = /** status 200 Success */ Offer;
export type GetOfferApiArg = {
  id: string;
};
export type UpdateOfferApiResponse = /** status 200 Success */ Offer;
export type UpdateOfferApiArg = {
  id: string;
  /** The revision that the edit started from. Without it, the save is unconditional. */
  revision?: string;
  offerRequest: OfferRequest;
};
export type DeleteOfferApiResponse = unknown;
export type DeleteOfferApiArg = {
  id: string;
};
export type ListProductsApiResponse =
  /** status 200 Success */ ProductCollection;
export type ListProductsApiArg = void;
export type CreateProductApiResponse = /** status 200 Success */ Product;
export type CreateProductApiArg = {
  productRequest: ProductRequest;
};
export type GetProductApiResponse = /** status 200 Success */ Product;
export type GetProductApiArg = {
  id: string;
};
export type UpdateProductApiResponse = /** status 200 Success */ Product;
export type UpdateProductApiArg = {
  id: string;
  /** The revision that the edit started from. Without it, the save is unconditional. */
  revision?: string;
  productRequest: ProductRequest;
};
export type ListCustomerPricesApiResponse =
  /** status 200 Success */ CustomerPriceCollection;
export type ListCustomerPricesApiArg = {
  id: string;
};
export type GetProductPhotoApiResponse = /** status 200 Success */ Blob;
export type GetProductPhotoApiArg = {
  storagePath: string;
};
export type ListPriceListsApiResponse =
  /** status 200 Success */ PriceListCollection;
export type ListPriceListsApiArg = void;
export type CreatePriceListApiResponse =
  /** status 200 Success */ PriceListSummary;
export type CreatePriceListApiArg = {
  createPriceListRequest: CreatePriceListRequest;
};
export type GetPriceListApiResponse = /** status 200 Success */ PriceList;
export type GetPriceListApiArg = {
  id: string;
};
export type RenamePriceListApiResponse =
  /** status 200 Success */ PriceListSummary;
export type RenamePriceListApiArg = {
  id: string;
  renamePriceListRequest: RenamePriceListRequest;
};
export type DeletePriceListApiResponse = unknown;
export type DeletePriceListApiArg = {
  id: string;
};
export type UpdatePricesApiResponse = /** status 200 Success */ PriceList;
export type UpdatePricesApiArg = {
  id: string;
  updatePricesRequest: UpdatePricesRequest;
};
export type AssignPriceListCustomersApiResponse = unknown;
export type AssignPriceListCustomersApiArg = {
  id: string;
  assignCustomersRequest: AssignCustomersRequest;
};
export type GetPrivacyPolicyApiResponse = /** status 200 Success */ Blob;
export type GetPrivacyPolicyApiArg = void;
export type GetOperatorContactApiResponse =
  /** status 200 Success */ OperatorContact;
export type GetOperatorContactApiArg = void;
export type GetSalesReportApiResponse = /** status 200 Success */ SalesReport;
export type GetSalesReportApiArg = {
  startDate: string;
  /** Inclusive */
  endDate: string;
};
export type ExportXeroFileApiResponse = /** status 200 Success */ Blob;
export type ExportXeroFileApiArg = {
  startDate: string;
  /** Inclusive */
  endDate: string;
  /** The sales account in the chart of accounts */
  accountCode: string;
  /** From 1 to xeroFileCount of the sales report */
  fileNumber?: number;
};
export type SaveOrderReviewApiResponse = /** status 200 Success */ Order;
export type SaveOrderReviewApiArg = {
  id: string;
  reviewOrderRequest: ReviewOrderRequest;
};
export type ApproveOrderApiResponse = /** status 200 Success */ Order;
export type ApproveOrderApiArg = {
  id: string;
  reviewOrderRequest: ReviewOrderRequest;
};
export type ReopenOrderApiResponse = /** status 200 Success */ Order;
export type ReopenOrderApiArg = {
  id: string;
  reopenOrderRequest: ReopenOrderRequest;
};
export type GetReviewQueueApiResponse = /** status 200 Success */ ReviewQueue;
export type GetReviewQueueApiArg = void;
export type ApproveReadyOrdersApiResponse =
  /** status 200 Success */ BulkApproval;
export type ApproveReadyOrdersApiArg = {
  bulkApprovalRequest: BulkApprovalRequest;
};
export type SaveProductWeightsApiResponse = unknown;
export type SaveProductWeightsApiArg = {
  productWeightsRequest: ProductWeightsRequest;
};
export type GetBusinessDetailsApiResponse =
  /** status 200 Success */ BusinessDetails;
export type GetBusinessDetailsApiArg = void;
export type UpdateBusinessDetailsApiResponse =
  /** status 200 Success */ BusinessDetails;
export type UpdateBusinessDetailsApiArg = {
  /** The revision that the edit started from. Without it, the save is unconditional. */
  revision?: string;
  businessDetailsInput: BusinessDetailsInput;
};
export type GetSetupStatusApiResponse = /** status 200 Success */ SetupStatus;
export type GetSetupStatusApiArg = void;
export type ListUsersApiResponse = /** status 200 Success */ SupplierUserList;
export type ListUsersApiArg = void;
export type UpdateMembershipApiResponse = unknown;
export type UpdateMembershipApiArg = {
  id: string;
  membershipRequest: MembershipRequest;
};
export type User = {
  id: string;
  email: string;
  displayName: string;
};
export type Role = "customer" | "staff" | "driver";
export type MembershipSite = {
  id: string;
  name: string;
  addressLines: string[];
  postcode: string;
};
export type Membership = {
  id: string;
  role: Role;
  customerId: string | null;
  customerName: string | null;
  supplier: {
    id: string;
    name: string;
    timezone: string;
    contactEmail: string;
    contactPhone: string;
    isVatRegistered: boolean;
  };
  sites: MembershipSite[];
};
export type LoginResponse = {
  user: User;
  memberships: Membership[];
  token: string;
};
export type ErrorCode =
  | "VALIDATION_FAILED"
  | "UNAUTHENTICATED"
  | "FORBIDDEN"
  | "MEMBERSHIP_INVALID"
  | "NOT_FOUND"
  | "NAME_TAKEN"
  | "RECORD_CHANGED"
  | "RESOURCE_IN_USE"
  | "PAYLOAD_TOO_LARGE"
  | "UNSUPPORTED_MEDIA_TYPE"
  | "TOO_MANY_REQUESTS"
  | "INTERNAL_ERROR"
  | "DATABASE_UNAVAILABLE"
  | "SERVICE_UNAVAILABLE"
  | "CODE_INVALID"
  | "PASSWORD_INCORRECT"
  | "INVALID_CREDENTIALS"
  | "ACCOUNT_DISABLED"
  | "ALREADY_MEMBER"
  | "LAST_STAFF_MEMBERSHIP"
  | "ORDER_TOTAL_TOO_LARGE"
  | "WHOLE_QUANTITY_REQUIRED"
  | "ACCOUNT_ON_HOLD"
  | "BELOW_MINIMUM_ORDER"
  | "CUTOFF_PASSED"
  | "DELIVERY_DATE_UNAVAILABLE"
  | "INVALID_TRANSITION"
  | "ORDER_EXISTS"
  | "PRICE_CHANGED"
  | "PRODUCT_UNAVAILABLE"
  | "VERSION_CONFLICT"
  | "WEEKDAY_TAKEN"
  | "NOTHING_TO_APPROVE"
  | "PICK_LIST_TOO_LONG"
  | "WEIGHT_REQUIRED"
  | "ORDER_ALREADY_ON_RUN"
  | "ORDER_NOT_APPROVED"
  | "RUN_CHANGED"
  | "FILE_UNREADABLE"
  | "TOO_MANY_ROWS"
  | "DELIVERY_DATE_HAS_ORDERS"
  | "INVOICE_NUMBER_LOCKED"
  | "SKU_TAKEN"
  | "ALREADY_RESOLVED"
  | "CREDIT_EXCEEDS_INVOICE";
export type ErrorDetails = {
  fields?: {
    path: string;
    message: string;
  }[];
  products?: {
    productId: string;
    name: string;
    unitPriceMinor?: number;
  }[];
  orderId?: string;
  orderIds?: string[];
  amountMinor?: number;
  count?: number;
};
export type ErrorResponse = {
  statusCode: number;
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
};
export type LoginRequest = {
  email: string;
  password: string;
};
export type ResetCodeRequest = {
  email: string;
};
export type ResetPasswordRequest = {
  email: string;
  code: string;
  newPassword: string;
};
export type Profile = {
  user: User;
  memberships: Membership[];
};
export type ProfileRequest = {
  displayName: string;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  newPassword: string;
};
export type OrderStatus =
  | "open"
  | "closed"
  | "approved"
  | "cancelled"
  | "out_for_delivery"
  | "delivered";
export type OrderAction = "edit" | "cancel" | "approve" | "reopen" | "repeat";
export type OrderSummary = {
  id: string;
  number: number;
  version: number;
  status: OrderStatus;
  customerId: string;
  customerName: string;
  siteId: string;
  siteName: string;
  deliveryDate: string;
  cutoffAt: string;
  netMinor: number;
  vatMinor: number;
  isEstimate: boolean;
  lineCount: number;
  shortLineCount: number;
  allowedActions: OrderAction[];
};
export type OrderPage = {
  items: OrderSummary[];
  nextCursor?: string;
};
export type CategoryIcon =
  | "meat"
  | "poultry"
  | "fish"
  | "dairy"
  | "eggs"
  | "vegetables"
  | "fruit"
  | "herbs"
  | "bakery"
  | "pantry"
  | "frozen"
  | "drinks"
  | "coffee"
  | "sweets"
  | "cleaning"
  | "other";
export type OrderLine = {
  id: string;
  productId: string;
  name: string;
  sku: string;
  unit: string;
  packSize: string;
  categoryIcon: CategoryIcon;
  photoStoragePath: string | null;
  soldByWeight: boolean;
  nominalWeightKg: number | null;
  vatRate: number;
  unitPriceMinor: number;
  orderedQty: number;
  approvedQty: number | null;
  actualWeightKg: number | null;
  deliveredQty: number | null;
  lineTotalMinor: number;
  vatMinor: number;
  isEstimate: boolean;
  isShort: boolean;
  note: string;
  batchReference: string;
  substitutesProductId: string | null;
};
export type OrderEvent = {
  kind:
    | "placed"
    | "changed"
    | "rescheduled"
    | "closed"
    | "approved"
    | "reopened"
    | "cancelled"
    | "dispatched"
    | "returned"
    | "delivered";
  occurredAt: string;
  actorName: string | null;
  actorRole: Role | null;
  reason: string | null;
};
export type DocumentKind = "delivery_note" | "invoice" | "credit_note";
export type OrderDocument = {
  id: string;
  kind: DocumentKind;
  reference: string;
};
export type RunPosition = {
  stopNumber: number;
  driverStopNumber: number;
};
export type DeliveryAttempt = {
  isDelivered: boolean;
  comment: string;
  recipientName: string;
  signaturePath: string | null;
};
export type Order = {
  id: string;
  number: number;
  version: number;
  status: OrderStatus;
  customerId: string;
  customerName: string;
  siteId: string;
  siteName: string;
  deliveryDate: string;
  cutoffAt: string;
  netMinor: number;
  vatMinor: number;
  isEstimate: boolean;
  lineCount: number;
  shortLineCount: number;
  allowedActions: OrderAction[];
  note: string;
  poReference: string;
  cancelReason: string | null;
  repeatedFromId: string | null;
  lines: OrderLine[];
  events: OrderEvent[];
  documents: OrderDocument[];
  runPosition: RunPosition | null;
  lastDeliveryAttempt: DeliveryAttempt | null;
};
export type RequestedLine = {
  productId: string;
  orderedQty: number;
  /** The price that the user was shown */
  unitPriceMinor: number;
  note?: string;
};
export type PlaceOrderRequest = {
  note?: string;
  poReference?: string;
  lines: RequestedLine[];
  /** Idempotency key: a retry returns the same order */
  clientId: string;
  siteId: string;
  deliveryDate: string;
  repeatedFromId?: string;
};
export type UpdateOrderRequest = {
  note?: string;
  poReference?: string;
  lines: RequestedLine[];
  version: number;
};
export type CancelOrderRequest = {
  version: number;
  /** Required for staff */
  reason?: string;
};
export type CatalogueCategory = {
  id: string;
  name: string;
  icon: CategoryIcon;
};
export type CatalogueProduct = {
  id: string;
  name: string;
  sku: string;
  unit: string;
  packSize: string;
  categoryId: string | null;
  categoryIcon: CategoryIcon;
  photoStoragePath: string | null;
  soldByWeight: boolean;
  nominalWeightKg: number | null;
  vatRate: number;
  unitPriceMinor: number;
  listPriceMinor: number | null;
  isOffer: boolean;
};
export type Catalogue = {
  /** Send as If-None-Match to receive 304 while nothing changed */
  etag: string;
  categories: CatalogueCategory[];
  products: CatalogueProduct[];
};
export type UsualProduct = {
  productId: string;
  lastOrderedQty: number;
};
export type UsualProductList = {
  items: UsualProduct[];
};
export type Allergen =
  | "celery"
  | "gluten"
  | "crustaceans"
  | "eggs"
  | "fish"
  | "lupin"
  | "milk"
  | "molluscs"
  | "mustard"
  | "nuts"
  | "peanuts"
  | "sesame"
  | "soya"
  | "sulphites";
export type ProductInformation = {
  description: string;
  /** Null when the supplier has not stated them */
  allergens: Allergen[] | null;
};
export type OrderableDate = {
  date: string;
  cutoffAt: string;
  openOrder: {
    id: string;
    number: number;
  } | null;
  /** The site's latest order that is neither open nor cancelled */
  closedOrder: {
    id: string;
    number: number;
  } | null;
};
export type OrderingTerms = {
  minimumOrderMinor: number;
  onHold: boolean;
  /** Earliest first. For staff, includes dates past their cut-off */
  deliveryDates: OrderableDate[];
};
export type WeekdayRule = {
  weekday: number;
  cutoffTime: string;
  cutoffDaysBefore: number;
};
export type ScheduledDay = {
  date: string;
  open: boolean;
  cutoffAt: string;
  isOverride: boolean;
  /** Orders that are still to be delivered */
  orderCount: number;
};
export type DeliverySchedule = {
  /** Changes whenever a field that its form saves does */
  revision: string;
  defaultCutoffTime: string;
  weekdays: WeekdayRule[];
  /** The last date that staff can change */
  lastDate: string;
  /** From today to lastDate; an absent date has no delivery */
  days: ScheduledDay[];
};
export type PatternUpdate = {
  /** Dates outside the new pattern that stay open for their orders */
  keptDates: string[];
};
export type WeeklyPatternInput = {
  defaultCutoffTime: string;
  weekdays: {
    weekday: number;
    cutoffTime: string;
    cutoffDaysBefore: number;
  }[];
};
export type CutoffRule = {
  cutoffTime: string;
  cutoffDaysBefore: number;
};
export type UndeliveredOrder = {
  id: string;
  number: number;
  version: number;
  status: OrderStatus;
  customerId: string;
  customerName: string;
  siteId: string;
  siteName: string;
  deliveryDate: string;
  cutoffAt: string;
  netMinor: number;
  vatMinor: number;
  isEstimate: boolean;
  lineCount: number;
  shortLineCount: number;
  allowedActions: OrderAction[];
  /** The customer's permitted weekdays, which a move may override */
  deliveryWeekdays: number[] | null;
};
export type UndeliveredOrderList = {
  items: UndeliveredOrder[];
};
export type MoveOrdersInput = {
  orderIds: string[];
  newDate: string;
};
export type CancelOrdersInput = {
  orderIds: string[];
  reason: string;
};
export type Category = {
  id: string;
  /** Changes whenever a field that its form saves does */
  revision: string;
  name: string;
  icon: CategoryIcon;
  productCount: number;
};
export type CategoryCollection = {
  items: Category[];
};
export type CategoryRequest = {
  name: string;
  icon: CategoryIcon;
};
export type ReorderCategoriesRequest = {
  categoryIds: string[];
};
export type CreditableLine = {
  productId: string;
  name: string;
  unit: string;
  categoryIcon: CategoryIcon;
  photoStoragePath: string | null;
  soldByWeight: boolean;
  nominalWeightKg: number | null;
  vatRate: number;
  unitPriceMinor: number;
  orderedQty: number;
  approvedQty: number | null;
  actualWeightKg: number | null;
  invoicedQty: number;
  creditedQty: number;
  /** In other open reports */
  pendingQty: number;
  /** Invoiced, less credited and pending */
  availableQty: number;
};
export type CreditableInvoice = {
  reference: string;
  orderNumber: number;
  lines: CreditableLine[];
};
export type ProblemReportStatus = "open" | "accepted" | "declined";
export type ProblemReason = "missing" | "damaged" | "other";
export type ProblemReportLine = {
  productId: string;
  name: string;
  unit: string;
  categoryIcon: CategoryIcon;
  photoStoragePath: string | null;
  soldByWeight: boolean;
  nominalWeightKg: number | null;
  vatRate: number;
  unitPriceMinor: number;
  orderedQty: number;
  approvedQty: number | null;
  actualWeightKg: number | null;
  invoicedQty: number;
  creditedQty: number;
  /** In other open reports */
  pendingQty: number;
  /** Invoiced, less credited and pending */
  availableQty: number;
  reason: ProblemReason;
  reportedQty: number;
  acceptedQty: number | null;
};
export type ProblemReport = {
  id: string;
  status: ProblemReportStatus;
  isRaisedByStaff: boolean;
  reportedAt: string;
  orderId: string;
  orderNumber: number;
  deliveryDate: string;
  customerName: string;
  siteName: string;
  productNames: string[];
  creditNote: {
    id: string;
    reference: string;
    /** Includes VAT, and is negative */
    totalMinor: number;
  } | null;
  note: string;
  response: string;
  resolvedAt: string | null;
  lines: ProblemReportLine[];
};
export type ProblemReportRequest = {
  /** A retry with it returns the same report */
  clientId: string;
  note?: string;
  lines: {
    productId: string;
    reason: "missing" | "damaged" | "other";
    reportedQty: number;
  }[];
};
export type ProblemReportSummary = {
  id: string;
  status: ProblemReportStatus;
  isRaisedByStaff: boolean;
  reportedAt: string;
  orderId: string;
  orderNumber: number;
  deliveryDate: string;
  customerName: string;
  siteName: string;
  productNames: string[];
  creditNote: {
    id: string;
    reference: string;
    /** Includes VAT, and is negative */
    totalMinor: number;
  } | null;
};
export type ProblemReportPage = {
  items: ProblemReportSummary[];
  nextCursor?: string;
};
export type ProblemReportCount = {
  count: number;
};
export type AcceptReportRequest = {
  response?: string;
  /** A reported line that is not listed is accepted in full */
  lines?: {
    productId: string;
    acceptedQty: number;
  }[];
};
export type DeclineReportRequest = {
  response: string;
};
export type DocumentSummary = {
  id: string;
  kind: DocumentKind;
  reference: string;
  orderId: string;
  orderNumber: number;
  deliveryDate: string;
  siteName: string;
  issueDate: string;
  dueDate: string | null;
  /** Includes VAT. Negative for a credit note, null for a delivery note */
  totalMinor: number | null;
  createdAt: string;
};
export type DocumentPage = {
  items: DocumentSummary[];
  nextCursor?: string;
};
export type CustomerSummary = {
  id: string;
  name: string;
  contactName: string;
  contactEmail: string;
  priceListId: string;
  priceListName: string;
  onHold: boolean;
  archived: boolean;
  /** Excludes archived sites */
  siteCount: number;
};
export type CustomerList = {
  items: CustomerSummary[];
};
export type CustomerSite = {
  id: string;
  /** Changes whenever a field that its form saves does */
  revision: string;
  name: string;
  addressLines: string[];
  postcode: string;
  phone: string;
  deliveryInstructions: string;
  lat: number | null;
  lng: number | null;
  archived: boolean;
  hasOrders: boolean;
};
export type Customer = {
  id: string;
  name: string;
  contactName: string;
  contactEmail: string;
  priceListId: string;
  priceListName: string;
  onHold: boolean;
  archived: boolean;
  /** Excludes archived sites */
  siteCount: number;
  /** Changes whenever a field that its form saves does */
  revision: string;
  contactPhone: string;
  notes: string;
  billingAddressLines: string[];
  billingPostcode: string;
  paymentTermsDays: number | null;
  defaultPaymentTermsDays: number;
  minimumOrderMinor: number;
  deliveryWeekdays: number[] | null;
  /** Excludes cancelled orders */
  orderCount: number;
  lastDeliveryDate: string | null;
  sites: CustomerSite[];
  /** Users with an active membership of the customer */
  users: {
    displayName: string;
    email: string;
  }[];
};
export type SiteInput = {
  name: string;
  addressLines: string[];
  postcode: string;
  phone?: string;
  deliveryInstructions?: string;
  lat?: number | null;
  lng?: number | null;
};
export type NewCustomerInput = {
  name: string;
  priceListId: string;
  contactName?: string;
  contactEmail?: string;
  contactPhone?: string;
  notes?: string;
  billingAddressLines?: string[];
  billingPostcode?: string;
  /** Null means the supplier's default */
  paymentTermsDays?: number | null;
  site: SiteInput;
};
export type CustomerInput = {
  name: string;
  priceListId: string;
  contactName?: string;
  contactEmail?: string;
  contactPhone?: string;
  notes?: string;
  billingAddressLines?: string[];
  billingPostcode?: string;
  /** Null means the supplier's default */
  paymentTermsDays?: number | null;
};
export type TradingTermsInput = {
  minimumOrderMinor: number;
  /** Null means every delivery day */
  deliveryWeekdays: number[] | null;
  onHold: boolean;
};
export type ArchiveInput = {
  archived: boolean;
};
export type StandingOrderLine = {
  productId: string;
  name: string;
  orderedQty: number;
  note: string;
};
export type OccurrenceOutcome =
  | "placed"
  | "order_exists"
  | "account_on_hold"
  | "no_delivery"
  | "no_products"
  | "total_too_large"
  | "failed"
  | "missed";
export type StandingOrderOccurrence = {
  deliveryDate: string;
  outcome: OccurrenceOutcome;
  order: {
    id: string;
    number: number;
    status: OrderStatus;
    deliveryDate: string;
  } | null;
  droppedProductNames: string[];
};
export type StandingOrder = {
  id: string;
  version: number;
  siteName: string;
  weekdays: number[];
  note: string;
  poReference: string;
  pauseStartsOn: string | null;
  pauseEndsOn: string | null;
  /** The first date for which an order is still to be placed */
  nextDeliveryDate: string | null;
  lines: StandingOrderLine[];
  /** The most recent, latest first */
  occurrences: StandingOrderOccurrence[];
};
export type StandingOrderList = {
  items: StandingOrder[];
};
export type CreateStandingOrderRequest = {
  note?: string;
  poReference?: string;
  lines: RequestedLine[];
  weekdays: number[];
  /** Idempotency key: a retry updates the same standing order */
  clientId: string;
  siteId: string;
};
export type UpdateStandingOrderRequest = {
  note?: string;
  poReference?: string;
  lines: RequestedLine[];
  weekdays: number[];
  version: number;
};
export type PauseRequest = {
  startsOn: string;
  endsOn: string;
};
export type NoticeKind =
  | "order_confirmed"
  | "order_rescheduled"
  | "order_adjusted"
  | "order_cancelled"
  | "not_delivered"
  | "invoice"
  | "standing_order";
export type NoticePreferences = {
  disabledKinds: NoticeKind[];
};
export type NoticePreferenceRequest = {
  kind:
    | "order_confirmed"
    | "order_rescheduled"
    | "order_adjusted"
    | "order_cancelled"
    | "not_delivered"
    | "invoice"
    | "standing_order";
  isEnabled: boolean;
};
export type StatusTotal = {
  status: OrderStatus;
  orderCount: number;
  /** Including VAT */
  totalMinor: number;
  isEstimate: boolean;
};
export type ProductTotal = {
  productId: string;
  name: string;
  sku: string;
  unit: string;
  categoryIcon: CategoryIcon;
  photoStoragePath: string | null;
  soldByWeight: boolean;
  customerCount: number;
  /** Approved where entered, otherwise ordered */
  quantity: number;
  /** Actual where entered, otherwise nominal */
  weightKg: number | null;
  isWeightEstimate: boolean;
  /** Unweighed lines of closed orders */
  missingWeightCount: number;
};
export type DayView = {
  /** Send as If-None-Match to receive 304 while nothing changed */
  etag: string;
  /** Null when the date is not an open delivery day */
  cutoffAt: string | null;
  /** The first later date that has orders */
  nextOrderDate: string | null;
  /** Orders due by the date that were skipped and have no new stop */
  failedDeliveryCount: number;
  statusTotals: StatusTotal[];
  products: ProductTotal[];
};
export type DayOrder = {
  id: string;
  number: number;
  version: number;
  status: OrderStatus;
  customerId: string;
  customerName: string;
  siteId: string;
  siteName: string;
  deliveryDate: string;
  netMinor: number;
  vatMinor: number;
  isEstimate: boolean;
  lineCount: number;
  shortLineCount: number;
};
export type DayOrderList = {
  items: DayOrder[];
};
export type DayLine = {
  orderId: string;
  orderNumber: number;
  orderStatus: OrderStatus;
  customerName: string;
  siteName: string;
  unit: string;
  soldByWeight: boolean;
  nominalWeightKg: number | null;
  quantity: number;
  actualWeightKg: number | null;
  note: string;
  batchReference: string;
};
export type DayProduct = {
  name: string;
  lines: DayLine[];
};
export type RunStatus = "planned" | "in_progress" | "done";
export type StopStatus = "pending" | "delivered" | "skipped";
export type DriverSite = {
  name: string;
  customerName: string;
  addressLines: string[];
  postcode: string;
  phone: string;
  lat: number | null;
  lng: number | null;
  deliveryInstructions: string;
};
export type DriverLine = {
  id: string;
  name: string;
  unit: string;
  packSize: string;
  categoryIcon: CategoryIcon;
  photoStoragePath: string | null;
  soldByWeight: boolean;
  approvedQty: number;
  actualWeightKg: number | null;
  deliveredQty: number | null;
};
export type DriverStop = {
  id: string;
  status: StopStatus;
  completedAt: string | null;
  comment: string;
  recipientName: string;
  signaturePath: string | null;
  site: DriverSite;
  orderNumber: number;
  orderNote: string;
  isApproved: boolean;
  /** The lines approved above 0; empty until approval */
  lines: DriverLine[];
  /** The driver's latest report that became a delivery conflict */
  conflict: {
    clientId: string;
    isSettled: boolean;
  } | null;
};
export type DriverRun = {
  id: string;
  name: string;
  date: string;
  status: RunStatus;
  startedAt: string | null;
  stops: DriverStop[];
};
export type DriverRunList = {
  items: DriverRun[];
};
export type DeliveryConflictReason =
  | "order_changed"
  | "order_cancelled"
  | "stop_removed"
  | "run_reassigned"
  | "already_recorded";
export type DeliveryReportResult = {
  /** Set when the report was kept for staff instead of applied */
  conflictReason: DeliveryConflictReason | null;
};
export type ReportedLine = {
  lineId: string;
  /** As the reporter saw it */
  approvedQty: number;
  deliveredQty: number;
};
export type CompleteStopRequest = {
  clientId: string;
  /** The device's time; the server caps it at its own */
  completedAt: string;
  lines: ReportedLine[];
  /** Required when every deliveredQty is 0, which skips the stop */
  comment?: string;
  recipientName?: string;
  /** SVG path of M and L commands in a 600 × 300 view box */
  signaturePath?: string | null;
};
export type SkipStopRequest = {
  clientId: string;
  /** The device's time; the server caps it at its own */
  completedAt: string;
  reason: string;
};
export type RunOrder = {
  id: string;
  number: number;
  status: OrderStatus;
  deliveryDate: string;
  lineCount: number;
  customerName: string;
  siteId: string;
  siteName: string;
  postcode: string;
};
export type DeliveryConflictLine = {
  lineId: string;
  /** Null for a line since deleted */
  name: string | null;
  unit: string | null;
  reportedQty: number;
  /** As the order stands now */
  approvedQty: number;
};
export type DeliveryConflict = {
  id: string;
  reason: DeliveryConflictReason;
  order: RunOrder;
  runName: string;
  reporterName: string;
  status: StopStatus;
  completedAt: string;
  comment: string;
  recipientName: string;
  signaturePath: string | null;
  lines: DeliveryConflictLine[];
  canAccept: boolean;
};
export type DeliveryConflictList = {
  items: DeliveryConflict[];
};
export type SettleConflictRequest = {
  resolution: "accepted" | "dismissed";
};
export type RunStop = {
  id: string;
  orderId: string;
  order: RunOrder;
  status: StopStatus;
  completedAt: string | null;
  comment: string;
  recipientName: string;
  signaturePath: string | null;
  shortages: {
    lineId: string;
    name: string;
    unit: string;
    approvedQty: number;
    deliveredQty: number;
  }[];
};
export type Run = {
  id: string;
  /** Changes whenever a field that its form saves does */
  revision: string;
  name: string;
  date: string;
  status: RunStatus;
  startedAt: string | null;
  driverId: string | null;
  driverName: string | null;
  stops: RunStop[];
};
export type UnassignedOrder = {
  id: string;
  number: number;
  status: OrderStatus;
  deliveryDate: string;
  lineCount: number;
  customerName: string;
  siteId: string;
  siteName: string;
  postcode: string;
  /** Why the last attempt to deliver it failed */
  skipReason: string | null;
};
export type RunDriver = {
  id: string;
  name: string;
};
export type RunPlan = {
  date: string;
  runs: Run[];
  unassignedOrders: UnassignedOrder[];
  drivers: RunDriver[];
  /** The latest earlier date on the same weekday that has runs */
  previousPlanDate: string | null;
};
export type CreateRunRequest = {
  name: string;
  /** The driver's membership */
  driverId: string | null;
  date: string;
  orderIds?: string[];
};
export type CopyRunsRequest = {
  date: string;
};
export type UpdateRunRequest = {
  name: string;
  /** The driver's membership */
  driverId: string | null;
};
export type StartRunRequest = {
  /** The device's time; the server caps it at its own */
  startedAt?: string;
};
export type AddStopsRequest = {
  orderIds: string[];
};
export type ReorderStopsRequest = {
  /** Every stop of the run */
  stopIds: string[];
};
export type MoveStopRequest = {
  runId: string;
};
export type ImportField =
  | "sku"
  | "name"
  | "price"
  | "unit"
  | "vatRate"
  | "packSize"
  | "category"
  | "soldByWeight"
  | "nominalWeightKg"
  | "description"
  | "allergens"
  | "active"
  | "customerName"
  | "contactName"
  | "contactEmail"
  | "contactPhone"
  | "priceList"
  | "paymentTermsDays"
  | "billingAddress"
  | "billingPostcode"
  | "notes"
  | "siteName"
  | "address"
  | "addressLine2"
  | "town"
  | "county"
  | "postcode"
  | "sitePhone"
  | "deliveryInstructions";
export type ImportColumn = {
  index: number;
  heading: string;
  samples: string[];
  proposedField?: ImportField;
};
export type ImportFile = {
  id: string;
  /** Empty for a CSV file */
  sheetName: string;
  sheetNames: string[];
  headerRowNumber: number | null;
  rowCount: number;
  columns: ImportColumn[];
};
export type ImportKind = "products" | "customers";
export type ImportUpload = {
  kind: ImportKind;
  /** A CSV or XLSX file */
  contentBase64: string;
  /** Defaults to the sheet with the most recognised headings */
  sheetName?: string;
};
export type ImportValue = string | number | boolean | string[];
export type ImportChange = {
  field: ImportField;
  from?: ImportValue;
  to: ImportValue;
};
export type ImportIssue = {
  code:
    | "missing_value"
    | "invalid_value"
    | "too_long"
    | "duplicate"
    | "conflicting_value"
    | "ambiguous_match"
    | "extra_cells";
  field?: ImportField;
  text?: string;
  otherRowNumber?: number;
};
export type ImportRow = {
  /** As a spreadsheet program shows it */
  rowNumber: number;
  name: string;
  /** The SKU or the site name */
  reference: string;
  changes: ImportChange[];
  issue?: ImportIssue;
};
export type ImportRowGroup = {
  rowCount: number;
  /** The first 1000 */
  rows: ImportRow[];
};
export type ImportReport = {
  added: ImportRowGroup;
  changed: ImportRowGroup;
  unchanged: ImportRowGroup;
  skipped: ImportRowGroup;
};
export type ImportMapping = {
  columnIndexByField: {
    [key: string]: number;
  };
  /** Cell text for new records whose row has none */
  defaultTextByField: {
    [key: string]: string;
  };
  /** Receives the prices, or the new customers without a list. Created if missing. */
  priceListName: string;
};
export type InvitationRequest = {
  email: string;
  role: "customer" | "staff" | "driver";
  customerId?: string;
};
export type InvitationPreview = {
  supplierName: string;
  role: Role;
  customerName: string | null;
  hasAccount: boolean;
};
export type PreviewInvitationRequest = {
  email: string;
  code: string;
};
export type AcceptInvitationRequest = {
  email: string;
  code: string;
  /** A new user's chosen password, or an existing user's current one */
  password: string;
  /** Required for a new user */
  displayName?: string;
};
export type AddMembershipRequest = {
  code: string;
};
export type ProductSummary = {
  id: string;
  name: string;
  sku: string;
  unit: string;
  packSize: string;
  soldByWeight: boolean;
  nominalWeightKg: number | null;
  categoryId: string | null;
  categoryIcon: CategoryIcon;
  photoStoragePath: string | null;
  active: boolean;
};
export type OfferStatus = "current" | "upcoming" | "ended";
export type Offer = {
  id: string;
  /** Changes whenever a field that its form saves does */
  revision: string;
  product: ProductSummary;
  priceMinor: number;
  startsOn: string;
  endsOn: string;
  customerIds: string[] | null;
  status: OfferStatus;
};
export type OfferPage = {
  items: Offer[];
  nextCursor?: string;
};
export type CreateOfferRequest = {
  productId: string;
  priceMinor: number;
  startsOn: string;
  endsOn: string;
  customerIds: string[] | null;
  clientId: string;
};
export type OfferRequest = {
  productId: string;
  priceMinor: number;
  startsOn: string;
  endsOn: string;
  customerIds: string[] | null;
};
export type ProductCollection = {
  etag: string;
  items: ProductSummary[];
};
export type Product = {
  id: string;
  name: string;
  sku: string;
  unit: string;
  packSize: string;
  soldByWeight: boolean;
  nominalWeightKg: number | null;
  categoryId: string | null;
  categoryIcon: CategoryIcon;
  photoStoragePath: string | null;
  active: boolean;
  /** Changes whenever a field that its form saves does */
  revision: string;
  vatRate: number;
  description: string;
  allergens: Allergen[] | null;
  prices: {
    priceListId: string;
    unitPriceMinor: number;
  }[];
};
export type ProductRequest = {
  name: string;
  sku: string;
  unit: string;
  packSize: string;
  soldByWeight: boolean;
  nominalWeightKg: number | null;
  vatRate: number;
  categoryId: string | null;
  description: string;
  allergens: Allergen[] | null;
  active: boolean;
  prices?: {
    priceListId: string;
    unitPriceMinor: number | null;
  }[];
  photoBase64?: string | null;
};
export type CustomerPrice = {
  customerId: string;
  customerName: string;
  unitPriceMinor: number | null;
};
export type CustomerPriceCollection = {
  items: CustomerPrice[];
};
export type PriceListSummary = {
  id: string;
  name: string;
  customerCount: number;
  pricedProductCount: number;
  unpricedProductCount: number;
};
export type PriceListCollection = {
  items: PriceListSummary[];
};
export type CreatePriceListRequest = {
  name: string;
  copyFromId?: string;
};
export type PriceList = {
  id: string;
  name: string;
  customerCount: number;
  pricedProductCount: number;
  unpricedProductCount: number;
  priceMinorByProductId: {
    [key: string]: number;
  };
};
export type RenamePriceListRequest = {
  name: string;
};
export type UpdatePricesRequest = {
  prices: {
    productId: string;
    unitPriceMinor: number | null;
  }[];
};
export type AssignCustomersRequest = {
  customerIds: string[];
};
export type OperatorContact = {
  name: string;
  email: string;
};
export type DailySales = {
  date: string;
  netMinor: number;
};
export type ProductSales = {
  id: string;
  name: string;
  categoryIcon: CategoryIcon;
  photoStoragePath: string | null;
  netMinor: number;
};
export type CustomerSales = {
  id: string;
  name: string;
  netMinor: number;
};
export type SalesReport = {
  invoiceCount: number;
  creditNoteCount: number;
  netMinor: number;
  vatMinor: number;
  /** The part of netMinor from credit notes; 0 or less */
  creditedNetMinor: number;
  days: DailySales[];
  topProducts: ProductSales[];
  topCustomers: CustomerSales[];
  xeroFileCount: number;
};
export type LineEdit = {
  productId: string;
  approvedQty?: number;
  actualWeightKg?: number | null;
  batchReference?: string;
  substitutesProductId?: string | null;
  /** The price that the user was shown; required to add a product */
  unitPriceMinor?: number;
};
export type ReviewOrderRequest = {
  version: number;
  lines?: LineEdit[];
};
export type ReopenOrderRequest = {
  version: number;
};
export type QueuedOrder = {
  id: string;
  number: number;
  version: number;
  status: OrderStatus;
  customerId: string;
  customerName: string;
  siteId: string;
  siteName: string;
  deliveryDate: string;
  netMinor: number;
  vatMinor: number;
  isEstimate: boolean;
  lineCount: number;
  shortLineCount: number;
  missingWeightCount: number;
  /** True for a note on the order or any line */
  hasNote: boolean;
};
export type ReviewQueue = {
  items: QueuedOrder[];
};
export type SkippedOrder = {
  id: string;
  reason: "order_changed" | "weight_required" | "nothing_to_approve";
  unweighedProductNames: string[];
};
export type BulkApproval = {
  approvedCount: number;
  skippedOrders: SkippedOrder[];
};
export type BulkApprovalRequest = {
  orders: {
    id: string;
    version: number;
  }[];
};
export type OrderWeight = {
  orderId: string;
  actualWeightKg: number | null;
  /** The quantity that the user was shown */
  previousQty: number;
  /** The weight that the user was shown */
  previousWeightKg: number | null;
};
export type ProductWeightsRequest = {
  productId: string;
  batchReference?: string;
  weights: OrderWeight[];
};
export type BusinessDetails = {
  /** Changes whenever a field that its form saves does */
  revision: string;
  name: string;
  addressLines: string[];
  postcode: string;
  contactEmail: string;
  contactPhone: string;
  vatNumber: string | null;
  paymentDetails: string;
  defaultPaymentTermsDays: number;
  timezone: string;
  invoicePrefix: string;
  nextInvoiceNumber: number;
  hasInvoices: boolean;
  availableTimezones: string[];
};
export type BusinessDetailsInput = {
  name: string;
  addressLines: string[];
  postcode: string;
  contactEmail: string;
  contactPhone: string;
  vatNumber: string | null;
  paymentDetails: string;
  defaultPaymentTermsDays: number;
  timezone: string;
  invoicePrefix: string;
  /** Rejected once an invoice exists */
  firstInvoiceNumber?: number;
};
export type SetupStatus = {
  hasBusinessDetails: boolean;
  hasProducts: boolean;
  hasPrices: boolean;
  hasDeliveryDays: boolean;
  hasCustomers: boolean;
  /** Whether a customer or driver is a member or has an invitation */
  hasUsers: boolean;
};
export type SupplierUser = {
  /** The id of the membership or of the invitation */
  id: string;
  status: "active" | "disabled" | "sending" | "invited" | "expired";
  email: string;
  /** Null for an invitation */
  displayName: string | null;
  role: Role;
  customerId: string | null;
  customerName: string | null;
  createdAt: string;
  expiresAt: string | null;
};
export type SupplierUserList = {
  items: SupplierUser[];
};
export type MembershipRequest = {
  active: boolean;
};
export const {
  useLogInMutation,
  useLogOutMutation,
  useRequestResetCodeMutation,
  useResetPasswordMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useListOrdersQuery,
  usePlaceOrderMutation,
  useGetOrderQuery,
  useUpdateOrderMutation,
  useCancelOrderMutation,
  useGetCatalogueQuery,
  useListUsualProductsQuery,
  useGetProductInformationQuery,
  useGetOrderingTermsQuery,
  useGetDeliveryScheduleQuery,
  useUpdateWeeklyPatternMutation,
  useOpenDeliveryDateMutation,
  useCloseDeliveryDateMutation,
  useListUndeliveredOrdersQuery,
  useMoveDateOrdersMutation,
  useCancelDateOrdersMutation,
  useListCategoriesQuery,
  useCreateCategoryMutation,
  useReorderCategoriesMutation,
  useUpdateCategoryMutation,
  useDeleteCategoryMutation,
  useGetCreditableInvoiceQuery,
  useCreateProblemReportMutation,
  useListProblemReportsQuery,
  useCountOpenProblemReportsQuery,
  useGetProblemReportQuery,
  useAcceptProblemReportMutation,
  useDeclineProblemReportMutation,
  useListDocumentsQuery,
  useDownloadDocumentQuery,
  useListCustomersQuery,
  useCreateCustomerMutation,
  useGetCustomerQuery,
  useUpdateCustomerMutation,
  useDeleteCustomerMutation,
  useUpdateTradingTermsMutation,
  useSetCustomerArchivedMutation,
  useCreateSiteMutation,
  useUpdateSiteMutation,
  useDeleteSiteMutation,
  useSetSiteArchivedMutation,
  useListStandingOrdersQuery,
  useCreateStandingOrderMutation,
  useUpdateStandingOrderMutation,
  useEndStandingOrderMutation,
  usePauseStandingOrderMutation,
  useResumeStandingOrderMutation,
  useGetNoticePreferencesQuery,
  useSetNoticePreferenceMutation,
  useGetDayViewQuery,
  useListDayOrdersQuery,
  useGetDayProductQuery,
  useGetPickListQuery,
  useListTodayRunsQuery,
  useCompleteStopMutation,
  useSkipStopMutation,
  useListDeliveryConflictsQuery,
  useSettleDeliveryConflictMutation,
  useGetRunPlanQuery,
  useCreateRunMutation,
  useCopyPreviousRunsMutation,
  useUpdateRunMutation,
  useDeleteRunMutation,
  useDownloadRunDeliveryNotesQuery,
  useStartRunMutation,
  useAddStopsMutation,
  useReorderStopsMutation,
  useMoveStopMutation,
  useRemoveStopMutation,
  useCheckLivenessQuery,
  useCheckReadinessQuery,
  useUploadImportFileMutation,
  usePreviewImportMutation,
  useApplyImportMutation,
  useExportPriceListQuery,
  useCreateInvitationMutation,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
  usePreviewInvitationMutation,
  useAcceptInvitationMutation,
  useAddMembershipMutation,
  useListOffersQuery,
  useCreateOfferMutation,
  useGetOfferQuery,
  useUpdateOfferMutation,
  useDeleteOfferMutation,
  useListProductsQuery,
  useCreateProductMutation,
  useGetProductQuery,
  useUpdateProductMutation,
  useListCustomerPricesQuery,
  useGetProductPhotoQuery,
  useListPriceListsQuery,
  useCreatePriceListMutation,
  useGetPriceListQuery,
  useRenamePriceListMutation,
  useDeletePriceListMutation,
  useUpdatePricesMutation,
  useAssignPriceListCustomersMutation,
  useGetPrivacyPolicyQuery,
  useGetOperatorContactQuery,
  useGetSalesReportQuery,
  useExportXeroFileQuery,
  useSaveOrderReviewMutation,
  useApproveOrderMutation,
  useReopenOrderMutation,
  useGetReviewQueueQuery,
  useApproveReadyOrdersMutation,
  useSaveProductWeightsMutation,
  useGetBusinessDetailsQuery,
  useUpdateBusinessDetailsMutation,
  useGetSetupStatusQuery,
  useListUsersQuery,
  useUpdateMembershipMutation,
} = injectedRtkApi;
